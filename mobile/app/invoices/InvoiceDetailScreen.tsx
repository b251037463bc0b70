import { isActive } from '@carreta/domain/ebilling/status';
import { getReturnableQuantity, hasReturns } from '@carreta/domain/rules/returns';
import { canVoidDocument } from '@carreta/domain/rules/reversals';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CancelInvoiceButton } from './CancelInvoiceButton';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/cards/Banner';
import { DetailRow } from '../../components/cards/DetailRow';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { DocumentActions } from '../../components/printing/DocumentActions';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useFiscalState } from '../../hooks/eBilling/useFiscalDocuments';
import { useVoidInvoice } from '../../hooks/orders/useOrders';
import { useOrderDetail } from '../../hooks/salesDocuments/useSalesDocuments';
import { useSalesErrorText } from '../../hooks/salesDocuments/useSalesErrorText';
import type { OrderDetail } from '../../services/queries/salesDetailQueries';
import { FiscalDocumentSection } from '../eBilling/FiscalDocumentSection';
import type { ScreenProps } from '../navigation/types';
import { DocumentSection } from '../salesDocuments/DocumentItems';
import { DocumentSummaryCard } from '../salesDocuments/DocumentSummaryCard';
import { LinesCard } from '../salesDocuments/LinesCard';
import { ReassignedCustomerBanner } from '../salesDocuments/ReassignedCustomerBanner';
import { VoidBanner, VoidButton } from '../salesDocuments/Voiding';

interface InvoiceProps {
  detail: OrderDetail;
}

function InvoiceSummary({ detail: { order, sellerName } }: InvoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const isOpen = order.status === 'open';
  const noteLabel =
    order.kind === 'opening_balance' ? t('imports.fields.reference') : t('common.fields.note');
  return (
    <DocumentSummaryCard
      document={order}
      sellerName={sellerName}
      figure={isOpen ? { label: t('orders.amountDue'), amountCents: order.balanceDueCents } : null}
    >
      <DetailRow label={t('orders.termsLabel')} value={t(`orders.terms.${order.terms}`)} />
      {order.terms === 'credit' && order.dueDate !== null && (
        <DetailRow label={t('orders.dueDate')} value={formatDate(order.dueDate)} />
      )}
      {isOpen && order.balanceDueCents !== order.totalCents && (
        <DetailRow label={t('orders.total')} value={formatMoney(order.totalCents)} />
      )}
      {order.note !== null && <DetailRow label={noteLabel} value={order.note} />}
    </DocumentSummaryCard>
  );
}

function CorrectionButtons({ detail: { order, lines } }: InvoiceProps): ReactNode {
  const { t } = useTranslation();
  const { user, today } = useProfile();
  const { showSuccess, showError } = useFeedback();
  const navigation = useAppNavigation();
  const describeError = useSalesErrorText();
  const voidInvoice = useVoidInvoice();
  const { data: fiscalState } = useFiscalState({ sourceType: 'invoice', sourceId: order.id });
  if (order.status === 'voided' || !fiscalState) {
    return null;
  }

  async function confirmVoid(reason: string): Promise<void> {
    const result = await voidInvoice(order.id, reason);
    if (result.ok) {
      showSuccess(t('orders.void.done', { number: order.number }));
    } else {
      showError(describeError(result.error));
    }
  }

  const kind = order.kind === 'opening_balance' ? order.kind : 'invoice';
  const canVoid = canVoidDocument(user, order, today);
  const canReturn = lines.some((line) => getReturnableQuantity(line) > 0);
  const hasActiveReceipt = fiscalState.document !== null && isActive(fiscalState.document);
  return (
    <>
      {canReturn && (
        <Button
          variant="tonal"
          icon="keyboard-return"
          label={t('returns.returnProducts')}
          onPress={() =>
            navigation.navigate('ReturnForm', { customerId: order.customerId, orderId: order.id })
          }
        />
      )}
      {canVoid && hasActiveReceipt && canReturn && <CancelInvoiceButton order={order} />}
      {canVoid && !hasActiveReceipt && !hasReturns(lines) && (
        <VoidButton
          label={t(`orders.void.action.${kind}`)}
          title={t('orders.void.title', { number: order.number })}
          consequence={t(`orders.void.consequence.${kind}`)}
          onConfirm={confirmVoid}
        />
      )}
    </>
  );
}

function InvoiceDetail({ detail }: InvoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatters();
  const navigation = useAppNavigation();
  const { order, creditOverride, isCustomerReassigned } = detail;
  const { customerId } = order;
  const footer = order.status === 'open' && customerId !== null && !isCustomerReassigned && (
    <Button
      icon="cash-multiple"
      label={t('orders.start.payment')}
      onPress={() => navigation.navigate('PaymentForm', { customerId })}
    />
  );
  return (
    <Screen
      title={`${t(`orders.kinds.${order.kind}`)} ${order.number}`}
      subtitle={order.customerName ?? t('common.walkInCustomer')}
      footer={footer}
    >
      <RefreshableContent>
        <VoidBanner title={t('orders.status.voided')} voidedAt={order.voidedAt} reason={order.voidReason} />
        {isCustomerReassigned && <ReassignedCustomerBanner />}
        <InvoiceSummary detail={detail} />
        {creditOverride && (
          <Banner
            icon="shield-check-outline"
            title={t('orders.override.log', {
              name: creditOverride.administratorName,
              amount: formatMoney(creditOverride.amountCents),
            })}
            message={creditOverride.reason}
          />
        )}
        <FiscalDocumentSection sourceType="invoice" sourceId={order.id} />
        {order.kind === 'invoice' && <DocumentActions kind="invoice" id={order.id} />}
        {order.kind === 'invoice' && (
          <LinesCard
            lines={detail.lines}
            totals={order}
            getRemark={({ returnedQuantity }) =>
              returnedQuantity > 0
                ? t('returns.returnedQuantity', { quantity: formatQuantity(returnedQuantity) })
                : null
            }
          />
        )}
        <DocumentSection title={t('orders.invoices.payments')} links={detail.settlements} />
        <DocumentSection
          title={t('navigation.menu.CreditNoteList')}
          links={detail.creditNotes.map((document) => ({ document }))}
        />
        <DocumentSection title={t('orders.kinds.preorder')} links={detail.conversions} />
        {!isCustomerReassigned && <CorrectionButtons detail={detail} />}
      </RefreshableContent>
    </Screen>
  );
}

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('orders.kinds.invoice')}
      query={useOrderDetail(route.params.orderId)}
      skeleton="document"
    >
      {(detail) => <InvoiceDetail detail={detail} />}
    </QueryScreen>
  );
}
