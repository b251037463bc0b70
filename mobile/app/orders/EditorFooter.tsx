import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { FieldMessage } from '../../components/forms/FieldFrame';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useDraftSummary, type DraftStore } from '../../hooks/orders/useDraftStore';
import { useSalesErrorText } from '../../hooks/salesDocuments/useSalesErrorText';
import type { OrderEditorData } from '../../services/queries/orderEditorQueries';
import { DeliverySheet } from '../preorders/DeliverySheet';

/** The live totals, and the way on to the checkout or the delivery date. */
export function EditorFooter({ store, data }: { store: DraftStore; data: OrderEditorData }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const describeError = useSalesErrorText();
  const [isSchedulingDelivery, setIsSchedulingDelivery] = useState(false);
  const { lines, totals, shortProductNames, sizeError } = useDraftSummary(store, data);
  const shortageCount = shortProductNames.length;
  const { target, truckId, customer, preorder } = data;

  function continueOrder(): void {
    Keyboard.dismiss();
    if (target.kind === 'preorder') {
      setIsSchedulingDelivery(true);
    } else if (truckId !== null) {
      navigation.navigate('InvoiceCheckout', {
        customerId: target.customerId,
        preorderId: target.preorderId,
        truckId,
        lines,
      });
    }
  }

  return (
    <>
      <Row gap="xs" isWrapping>
        <Column gap="none">
          <AppText variant="caption" color="onSurfaceVariant" isNumeric>
            {t('orders.subtotal')} {formatMoney(totals.subtotalCents)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" isNumeric>
            {t('orders.tax')} {formatMoney(totals.taxCents)}
          </AppText>
        </Column>
        <AppText variant="headline" align="right" isNumeric style={styles.total}>
          {formatMoney(totals.totalCents)}
        </AppText>
      </Row>
      {sizeError && sizeError.code !== 'no_lines' && <FieldMessage error={describeError(sizeError)} />}
      {shortageCount > 0 && (
        <FieldMessage error={t('orders.editor.shortage', { name: shortProductNames[0] })} />
      )}
      <Button
        label={
          shortageCount > 0 ? t('orders.editor.fixLines', { count: shortageCount }) : t('common.continue')
        }
        isDisabled={shortageCount > 0 || sizeError !== null}
        onPress={continueOrder}
      />
      {isSchedulingDelivery && customer && (
        <DeliverySheet
          customer={customer}
          preorder={preorder}
          lines={lines}
          totalCents={totals.totalCents}
          onClose={() => setIsSchedulingDelivery(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexShrink: 1 },
});
