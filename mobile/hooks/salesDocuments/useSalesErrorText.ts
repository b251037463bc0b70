import { MAX_CENTS, MAX_LINES_PER_DOCUMENT } from '@carreta/domain/models/primitives';
import { useTranslation } from 'react-i18next';
import type { FiscalDocumentError } from '../../services/eBilling/fiscalDocumentService';
import type { ExcessCreditError } from '../../services/entities/creditNoteService';
import type { InvoiceError, VoidError } from '../../services/entities/invoiceService';
import type { PaymentError } from '../../services/entities/paymentService';
import type { ReturnError } from '../../services/entities/returnService';
import { useFormatters } from '../core/useFormatters';

type SalesError =
  InvoiceError | VoidError | PaymentError | ReturnError | ExcessCreditError | FiscalDocumentError;

export type DescribeSalesError = (error: SalesError) => string;

/** Puts a refusal by a sales rule or service into the user's words. */
export function useSalesErrorText(): DescribeSalesError {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatQuantity } = useFormatters();
  return (error) => {
    switch (error.code) {
      case 'too_many_lines':
        return t('orders.errors.too_many_lines', { maximum: MAX_LINES_PER_DOCUMENT });
      case 'total_too_large':
        return t('orders.errors.total_too_large', { amount: formatMoney(MAX_CENTS) });
      case 'product_archived':
        return t('orders.errors.product_archived', { name: error.productName });
      case 'discount_limit_exceeded':
        return t('orders.errors.discount_limit_exceeded', {
          percent: formatPercent(error.maxDiscountPercent),
        });
      case 'insufficient_tender':
        return t('orders.errors.insufficient_tender', { amount: formatMoney(error.cashDueCents) });
      case 'tender_mismatch':
        return t('orders.errors.tender_mismatch', { amount: formatMoney(error.totalCents) });
      case 'payment_exceeds_balance':
        return t('payments.errors.exceedsBalance', { amount: formatMoney(error.balanceCents) });
      case 'allocation_exceeds_due':
        return t('payments.errors.exceedsDue', { amount: formatMoney(error.balanceDueCents) });
      case 'allocation_mismatch':
        return t('payments.errors.allocationMismatch', { amount: formatMoney(error.allocatedCents) });
      case 'return_exceeds_invoice':
        return t('returns.errors.exceedsInvoice', { quantity: formatQuantity(error.returnableQuantity) });
      case 'amount_exceeds_credit':
        return t('returns.errors.exceedsCredit', { amount: formatMoney(error.maximumCents) });
      case 'invalid_fiscal_data':
        return error.issues.map(({ name, code }) => `${name}: ${t(`eBilling.issues.${code}`)}`).join('\n');
      case 'has_fiscal_document':
      case 'already_sent':
      case 'not_synced':
      case 'fiscal_document_not_needed':
        return t(`eBilling.errors.${error.code}`);
      default:
        return t(`orders.errors.${error.code}`);
    }
  };
}
