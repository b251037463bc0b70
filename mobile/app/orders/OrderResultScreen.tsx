import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/cards/Badge';
import { Banner } from '../../components/cards/Banner';
import { QueryScreen } from '../../components/layout/QueryView';
import { DocumentActions } from '../../components/printing/DocumentActions';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useFiscalState } from '../../hooks/eBilling/useFiscalDocuments';
import { useDocumentSummary } from '../../hooks/salesDocuments/useDocumentSummary';
import { useOrderDetail } from '../../hooks/salesDocuments/useSalesDocuments';
import type { OrderDetail } from '../../services/queries/salesDetailQueries';
import { FiscalDocumentSection } from '../eBilling/FiscalDocumentSection';
import { FiscalStatusBadge } from '../eBilling/FiscalStatusBadge';
import type { ScreenProps } from '../navigation/types';
import { LinesCard } from '../salesDocuments/LinesCard';
import { ResultLayout } from '../salesDocuments/ResultLayout';

function OrderResult({
  detail: { order, lines, tenders, changeCents },
}: {
  detail: OrderDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const { badge } = useDocumentSummary(order);
  const fiscalStatus = useFiscalState({ sourceType: 'invoice', sourceId: order.id }).data?.document?.status;
  const kind = order.kind === 'preorder' ? 'preorder' : 'invoice';
  const methods = order.terms === 'cash' ? [...new Set(tenders.map((tender) => tender.method))] : [];
  const methodBadges = methods.map((method) => (
    <Badge key={method} tone="success" label={t(`orders.result.paidBy.${method}`)} />
  ));
  return (
    <ResultLayout
      title={t(`orders.result.saved.${kind}`, { number: order.number })}
      amountCents={order.totalCents}
      badges={
        <>
          {methods.length > 0 ? methodBadges : <Badge {...badge} />}
          {fiscalStatus && <FiscalStatusBadge status={fiscalStatus} isStandalone />}
        </>
      }
    >
      {changeCents > 0 && (
        <Banner title={t('orders.checkout.change')} value={formatShortMoney(changeCents)} />
      )}
      {order.balanceDueCents > 0 && order.balanceDueCents !== order.totalCents && (
        <Banner title={t('orders.amountDue')} value={formatShortMoney(order.balanceDueCents)} />
      )}
      <DocumentActions kind={kind} id={order.id} />
      {fiscalStatus === 'rejected' && <FiscalDocumentSection sourceType="invoice" sourceId={order.id} />}
      <LinesCard lines={lines} totals={order} />
    </ResultLayout>
  );
}

export function OrderResultScreen({ route }: ScreenProps<'OrderResult'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('orders.result.title')}
      query={useOrderDetail(route.params.orderId)}
      skeleton="result"
    >
      {(detail) => <OrderResult detail={detail} />}
    </QueryScreen>
  );
}
