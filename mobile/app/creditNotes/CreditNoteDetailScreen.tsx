import { isTransmitted } from '@carreta/domain/ebilling/status';
import { canVoidDocument } from '@carreta/domain/rules/reversals';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplyCreditSheet, RefundSheet } from './CreditNoteSheets';
import { Button } from '../../components/buttons/Button';
import { DetailRow } from '../../components/cards/DetailRow';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { DocumentActions } from '../../components/printing/DocumentActions';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useFiscalState } from '../../hooks/eBilling/useFiscalDocuments';
import { useVoidCreditNote } from '../../hooks/returns/useReturns';
import { useCreditNoteDetail } from '../../hooks/salesDocuments/useSalesDocuments';
import { useSalesErrorText } from '../../hooks/salesDocuments/useSalesErrorText';
import type { CreditNoteDetail } from '../../services/queries/salesDetailQueries';
import { FiscalDocumentSection } from '../eBilling/FiscalDocumentSection';
import type { ScreenProps } from '../navigation/types';
import { DocumentSection } from '../salesDocuments/DocumentItems';
import { DocumentSummaryCard } from '../salesDocuments/DocumentSummaryCard';
import { LinesCard } from '../salesDocuments/LinesCard';
import { VoidBanner, VoidButton } from '../salesDocuments/Voiding';

function SettlementButtons({ detail }: { detail: CreditNoteDetail }): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'apply' | 'refund' | null>(null);
  // As a key, it refills an open sheet's amount when the remaining credit changes.
  const { remainingCents } = detail.creditNote;
  const canApply = detail.openInvoices.length > 0;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      {canApply && <Button label={t('returns.apply.action')} onPress={() => setOpenSheet('apply')} />}
      <Button
        variant={canApply ? 'text' : 'primary'}
        label={t('returns.refund.action')}
        onPress={() => setOpenSheet('refund')}
      />
      {openSheet === 'apply' && (
        <ApplyCreditSheet key={remainingCents} detail={detail} onClose={closeSheet} />
      )}
      {openSheet === 'refund' && <RefundSheet key={remainingCents} detail={detail} onClose={closeSheet} />}
    </>
  );
}

function CreditNoteView({ detail }: { detail: CreditNoteDetail }): ReactElement {
  const { t } = useTranslation();
  const { user, today } = useProfile();
  const { showSuccess, showError } = useFeedback();
  const describeError = useSalesErrorText();
  const voidCreditNote = useVoidCreditNote();
  const { creditNote, uses } = detail;
  const { id, number, status } = creditNote;
  const hasRefund = uses.some(({ document }) => document.kind === 'refund');
  const fiscalDocument = useFiscalState({ sourceType: 'credit_note', sourceId: id }).data?.document;
  const isSent = fiscalDocument ? isTransmitted(fiscalDocument) : false;

  async function confirmVoid(reason: string): Promise<void> {
    const result = await voidCreditNote(id, reason);
    if (result.ok) {
      showSuccess(t('orders.void.done', { number }));
    } else {
      showError(describeError(result.error));
    }
  }

  return (
    <Screen
      title={t('returns.title', { number })}
      subtitle={creditNote.customerName ?? t('common.walkInCustomer')}
      footer={status === 'open' && <SettlementButtons detail={detail} />}
    >
      <RefreshableContent>
        <VoidBanner
          title={t('returns.status.voided')}
          voidedAt={creditNote.voidedAt}
          reason={creditNote.voidReason}
        />
        <DocumentSummaryCard
          document={creditNote}
          sellerName={detail.sellerName}
          figure={
            status === 'open'
              ? { label: t('returns.remaining'), amountCents: creditNote.remainingCents }
              : null
          }
        >
          {detail.sourceInvoices.length === 0 && (
            <DetailRow label={t('orders.kinds.invoice')} value={creditNote.orderNumber} />
          )}
          {creditNote.reason !== null && (
            <DetailRow label={t('common.fields.reason')} value={creditNote.reason} />
          )}
        </DocumentSummaryCard>
        <FiscalDocumentSection sourceType="credit_note" sourceId={id} />
        <DocumentActions kind="creditNote" id={id} />
        <LinesCard
          lines={detail.lines}
          totals={creditNote}
          getRemark={({ condition }) =>
            creditNote.kind === 'return' ? t(`returns.conditions.${condition}`) : null
          }
        />
        <DocumentSection title={t('returns.uses')} links={uses} />
        <DocumentSection title={t(`returns.source.${creditNote.kind}`)} links={detail.sourceInvoices} />
        {status !== 'voided' && !isSent && canVoidDocument(user, creditNote, today) && (
          <VoidButton
            label={t('returns.void.action')}
            title={t('orders.void.title', { number })}
            consequence={hasRefund ? t('returns.void.consequenceWithRefund') : t('returns.void.consequence')}
            onConfirm={confirmVoid}
          />
        )}
      </RefreshableContent>
    </Screen>
  );
}

export function CreditNoteDetailScreen({ route }: ScreenProps<'CreditNoteDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('orders.kinds.return')}
      query={useCreditNoteDetail(route.params.creditNoteId)}
      skeleton="document"
    >
      {(detail) => <CreditNoteView detail={detail} />}
    </QueryScreen>
  );
}
