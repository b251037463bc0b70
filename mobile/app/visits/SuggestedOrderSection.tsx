import type { OrderLineFields } from '@carreta/domain/models/order';
import type { SuggestedLine } from '@carreta/domain/rules/suggestedOrder';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { Sheet } from '../../components/dialogs/Sheet';
import { Column } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useQuantityFormatters } from '../../hooks/core/useQuantityFormatters';
import { useFindOrderDraft, useSuggestedInvoice } from '../../hooks/orders/useOrders';
import { usePromotionFormatters } from '../../hooks/promotions/usePromotionFormatters';

interface SuggestedLineRowProps {
  line: SuggestedLine;
  pricedLines: readonly OrderLineFields[];
}

function SuggestedLineRow({
  line: { product, quantity, medianQuantity },
  pricedLines,
}: SuggestedLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { formatUnits } = useQuantityFormatters();
  const { formatLinePromotion } = usePromotionFormatters();
  const promotionText = pricedLines
    .filter((line) => line.productId === product.id)
    .map(formatLinePromotion)
    .find(Boolean);
  return (
    <Column gap="none">
      <DetailRow
        label={product.name}
        value={product.unit === 'unit' ? formatQuantity(quantity) : formatUnits(quantity, product.unit)}
      />
      {quantity < medianQuantity && (
        <AppText variant="smallStrong" color="warning">
          {t(quantity === 0 ? 'suggestions.order.outOfStock' : 'suggestions.order.limited', {
            quantity: formatQuantity(medianQuantity),
          })}
        </AppText>
      )}
      {promotionText ? (
        <AppText variant="smallStrong" color="success">
          {promotionText}
        </AppText>
      ) : null}
    </Column>
  );
}

export function SuggestedOrderSection({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const findOrderDraft = useFindOrderDraft();
  const invoice = useSuggestedInvoice(customerId).data;
  const [conflictingLineCount, setConflictingLineCount] = useState(0);
  const target = { kind: 'invoice', customerId } as const;
  if (!invoice) {
    return null;
  }

  function openEditor(startsWithSuggestion: boolean): void {
    setConflictingLineCount(0);
    navigation.navigate('OrderEditor', { ...target, startsWithSuggestion });
  }

  // Storing a draft invalidates no query, so it is read at the tap.
  async function startInvoice(): Promise<void> {
    const draft = await findOrderDraft(target);
    if (draft) {
      setConflictingLineCount(draft.length);
    } else {
      openEditor(true);
    }
  }

  return (
    <Section title={t('suggestions.order.title')}>
      <Card>
        {invoice.lines.map((line) => (
          <SuggestedLineRow key={line.product.id} line={line} pricedLines={invoice.pricedLines} />
        ))}
        {invoice.pricedLines.length > 0 && (
          <Button
            variant="tonal"
            icon="repeat"
            label={t('suggestions.order.invoice', { amount: formatMoney(invoice.totalCents) })}
            onPress={startInvoice}
          />
        )}
      </Card>
      {conflictingLineCount > 0 && (
        <Sheet
          title={t('suggestions.order.draftTitle')}
          subtitle={t('suggestions.order.draftMessage', { count: conflictingLineCount })}
          onClose={() => setConflictingLineCount(0)}
        >
          <Button label={t('suggestions.order.keepDraft')} onPress={() => openEditor(false)} />
          <Button
            variant="dangerTonal"
            label={t('suggestions.order.replaceDraft')}
            onPress={() => openEditor(true)}
          />
        </Sheet>
      )}
    </Section>
  );
}
