import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { DetailRow } from '../../components/cards/DetailRow';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { DocumentActions } from '../../components/printing/DocumentActions';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useCancelPreorder } from '../../hooks/orders/useOrders';
import { useOrderDetail } from '../../hooks/salesDocuments/useSalesDocuments';
import type { OrderDetail } from '../../services/queries/salesDetailQueries';
import type { ScreenProps } from '../navigation/types';
import { DocumentSection } from '../salesDocuments/DocumentItems';
import { DocumentSummaryCard } from '../salesDocuments/DocumentSummaryCard';
import { LinesCard } from '../salesDocuments/LinesCard';
import { ReassignedCustomerBanner } from '../salesDocuments/ReassignedCustomerBanner';
import { VoidBanner, VoidButton } from '../salesDocuments/Voiding';

function PreorderDetail({
  detail: { order, lines, sellerName, conversions, isCustomerReassigned },
}: {
  detail: OrderDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { showSuccess } = useFeedback();
  const navigation = useAppNavigation();
  const cancelPreorder = useCancelPreorder();
  const canChange = order.status === 'open' && !isCustomerReassigned;

  function openEditor(kind: 'invoice' | 'preorder'): void {
    navigation.navigate('OrderEditor', { kind, customerId: order.customerId, preorderId: order.id });
  }

  async function confirmCancellation(reason: string): Promise<void> {
    await cancelPreorder(order.id, reason);
    showSuccess(t('orders.preorders.cancelled', { number: order.number }));
  }

  return (
    <Screen
      title={`${t('orders.kinds.preorder')} ${order.number}`}
      subtitle={order.customerName}
      actions={
        canChange && (
          <IconButton icon="pencil-outline" label={t('common.edit')} onPress={() => openEditor('preorder')} />
        )
      }
      footer={
        canChange && (
          <Button
            icon="truck-check-outline"
            label={t('orders.preorders.convert')}
            onPress={() => openEditor('invoice')}
          />
        )
      }
    >
      <RefreshableContent>
        <VoidBanner
          title={t('orders.status.cancelled')}
          voidedAt={order.voidedAt}
          reason={order.voidReason}
        />
        {isCustomerReassigned && <ReassignedCustomerBanner />}
        <DocumentSummaryCard document={order} sellerName={sellerName}>
          {order.deliveryDate !== null && (
            <DetailRow label={t('orders.preorders.delivery')} value={formatLongDate(order.deliveryDate)} />
          )}
          {order.note !== null && <DetailRow label={t('common.fields.note')} value={order.note} />}
        </DocumentSummaryCard>
        <DocumentActions kind="preorder" id={order.id} />
        <LinesCard lines={lines} totals={order} />
        <DocumentSection title={t('orders.kinds.invoice')} links={conversions} />
        {canChange && (
          <VoidButton
            label={t('orders.preorders.cancel')}
            title={t('orders.preorders.cancelTitle', { number: order.number })}
            consequence={t('orders.preorders.cancelConsequence')}
            onConfirm={confirmCancellation}
          />
        )}
      </RefreshableContent>
    </Screen>
  );
}

export function PreorderDetailScreen({ route }: ScreenProps<'PreorderDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('orders.kinds.preorder')}
      query={useOrderDetail(route.params.orderId)}
      skeleton="document"
    >
      {(detail) => <PreorderDetail detail={detail} />}
    </QueryScreen>
  );
}
