import type { LinkedDocumentType } from '../../services/queries/reviewQueries';
import { useAppNavigation } from '../core/useAppNavigation';

/** Opens the detail screen of a document. */
export function useOpenDocument(): (type: LinkedDocumentType, id: string) => void {
  const navigation = useAppNavigation();
  return (type, id) => {
    switch (type) {
      case 'invoice':
        return navigation.push('InvoiceDetail', { orderId: id });
      case 'preorder':
        return navigation.push('PreorderDetail', { orderId: id });
      case 'payment':
        return navigation.push('PaymentDetail', { paymentId: id });
      case 'creditNote':
        return navigation.push('CreditNoteDetail', { creditNoteId: id });
      case 'expense':
        return navigation.push('ExpenseDetail', { expenseId: id });
      case 'settlement':
        return navigation.push('SettlementDetail', { settlementId: id });
    }
  };
}
