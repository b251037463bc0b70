import type { ReturnCondition } from '@carreta/domain/models/creditNote';
import type { Order, OrderLine } from '@carreta/domain/models/order';
import { noteSchema } from '@carreta/domain/models/primitives';
import { getReturnableQuantity } from '@carreta/domain/rules/returns';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ReturnLineCard } from './ReturnLineCard';
import { UnearnedBonusNotice } from './UnearnedBonusNotice';
import { Button } from '../../components/buttons/Button';
import { DetailRow } from '../../components/cards/DetailRow';
import { DiscardGuard } from '../../components/dialogs/DiscardGuard';
import { QuantitySheet } from '../../components/dialogs/QuantitySheet';
import { Sheet } from '../../components/dialogs/Sheet';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useZodForm } from '../../hooks/core/useZodForm';
import { usePromotionFormatters } from '../../hooks/promotions/usePromotionFormatters';
import { useReturnDraft, type ReturnDraft } from '../../hooks/returns/useReturnDraft';
import { useRecordReturn } from '../../hooks/returns/useReturns';
import { useSalesErrorText } from '../../hooks/salesDocuments/useSalesErrorText';
import { allowEmpty } from '../../utils/formSchemas';
import { replaceScreens } from '../navigation/replaceScreens';

const reasonFormSchema = z.object({ reason: allowEmpty(noteSchema) });

interface ConfirmationSheetProps {
  draft: ReturnDraft;
  onConfirm(reason: string | null): Promise<void>;
  onClose(): void;
}

function ConfirmationSheet({ draft, onConfirm, onClose }: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { control, handleSubmit } = useZodForm(reasonFormSchema, { reason: '' });
  return (
    <Sheet title={t('returns.confirmTitle')} subtitle={t('returns.confirmMessage')} onClose={onClose}>
      {draft.unearnedBonuses.map((bonus) => (
        <UnearnedBonusNotice key={bonus.orderLineId} bonus={bonus} draft={draft} />
      ))}
      <TextField control={control} name="reason" label={t('returns.optionalReason')} />
      <DetailRow label={t('returns.credit')} value={formatMoney(draft.totalCents)} isTotal />
      <Button label={t('returns.submit')} onPress={handleSubmit(({ reason }) => onConfirm(reason))} />
    </Sheet>
  );
}

interface ReturnEditorProps {
  invoice: Order;
  lines: readonly OrderLine[];
  /** The product that the user searched for, which is listed first. */
  firstProductId?: string;
}

export function ReturnEditor({ invoice, lines, firstProductId }: ReturnEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatLineName } = usePromotionFormatters();
  const { showSuccess, showError } = useFeedback();
  const navigation = useAppNavigation();
  const describeError = useSalesErrorText();
  const recordReturn = useRecordReturn();
  const draft = useReturnDraft(lines);
  const isSavingRef = useRef(false);
  const [edited, setEdited] = useState<{ line: OrderLine; condition: ReturnCondition } | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const returnableLines = lines
    .filter(
      (line) =>
        getReturnableQuantity(line) > 0 || draft.errors.some(({ orderLineId }) => orderLineId === line.id),
    )
    .sort(
      (first, second) =>
        Number(second.productId === firstProductId) - Number(first.productId === firstProductId),
    );

  async function saveReturn(reason: string | null): Promise<void> {
    const result = await recordReturn({ orderId: invoice.id, lines: draft.lines, reason });
    setIsConfirming(false);
    if (!result.ok) {
      showError(describeError(result.error));
      return;
    }
    isSavingRef.current = true;
    const screenCount = navigation.getState().routes.filter((route) => route.name === 'ReturnForm').length;
    navigation.dispatch(replaceScreens(screenCount, 'CreditNoteDetail', { creditNoteId: result.value }));
    showSuccess(t('returns.saved'));
  }

  const footer = (
    <>
      <DetailRow label={t('returns.credit')} value={formatMoney(draft.totalCents)} isTotal />
      <Button
        label={
          draft.errors.length > 0
            ? t('orders.editor.fixLines', { count: draft.errors.length })
            : t('common.continue')
        }
        isDisabled={draft.lines.length === 0 || draft.errors.length > 0}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <Screen
      title={t('orders.start.return')}
      subtitle={`${invoice.number} · ${invoice.customerName ?? t('common.walkInCustomer')}`}
      footer={footer}
    >
      <VirtualList
        items={returnableLines}
        layout="cards"
        renderItem={(line) => (
          <ReturnLineCard line={line} draft={draft} onEdit={(condition) => setEdited({ line, condition })} />
        )}
        emptyState={null}
      />
      {edited && (
        <QuantitySheet
          product={{ name: formatLineName(edited.line), unit: edited.line.unit, caseSize: null }}
          subtitle={t(`returns.conditions.${edited.condition}`)}
          quantity={draft.getQuantity(edited.line.id, edited.condition)}
          onSubmit={(quantity) => {
            draft.setLine({ orderLineId: edited.line.id, condition: edited.condition, quantity });
            setEdited(null);
          }}
          onClose={() => setEdited(null)}
        />
      )}
      {isConfirming && (
        <ConfirmationSheet draft={draft} onConfirm={saveReturn} onClose={() => setIsConfirming(false)} />
      )}
      <DiscardGuard hasUnsavedInput={draft.lines.length > 0} isSavingRef={isSavingRef} />
    </Screen>
  );
}
