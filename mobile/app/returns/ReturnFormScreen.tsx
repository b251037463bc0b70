import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReturnEditor } from './ReturnEditor';
import { ReturnSourcePicker } from './ReturnSourcePicker';
import { QueryScreen } from '../../components/layout/QueryView';
import { useOrderDetail } from '../../hooks/salesDocuments/useSalesDocuments';
import type { ScreenProps } from '../navigation/types';

function InvoiceReturn({ orderId, productId }: { orderId: string; productId?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('orders.start.return')} query={useOrderDetail(orderId)} skeleton="cards">
      {({ order, lines }) => <ReturnEditor invoice={order} lines={lines} firstProductId={productId} />}
    </QueryScreen>
  );
}

/** Without an orderId it asks for the invoice, and then opens again with one. */
export function ReturnFormScreen({ route }: ScreenProps<'ReturnForm'>): ReactElement {
  const { customerId, orderId, productId } = route.params;
  return orderId ? (
    <InvoiceReturn orderId={orderId} productId={productId} />
  ) : (
    <ReturnSourcePicker customerId={customerId} />
  );
}
