import type { CreditNote } from '@carreta/domain/models/creditNote';
import type { Payment } from '@carreta/domain/models/payment';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { BadgeProps } from '../../components/cards/Badge';
import { useProfile } from '../../context/SessionContext';
import type { ListedOrder, SalesDocument } from '../../services/queries/salesListQueries';
import type { Formatters } from '../../utils/formatters';
import { useAppNavigation } from '../core/useAppNavigation';
import { useFormatters } from '../core/useFormatters';

interface BadgeContext extends Formatters {
  t: TFunction;
  today: BusinessDate;
}

function getInvoiceBadge({ t, today, formatDate }: BadgeContext, invoice: ListedOrder): BadgeProps {
  if (invoice.status === 'voided' || invoice.cancellationId !== null) {
    return { tone: 'neutral', label: t('orders.status.voided') };
  }
  if (invoice.status === 'paid') {
    return { tone: 'success', label: t('orders.status.paid') };
  }
  const dueDate = invoice.dueDate ?? invoice.businessDate;
  return dueDate < today
    ? { tone: 'error', label: t('orders.status.overdue') }
    : { tone: 'info', label: t('customers.status.due', { date: formatDate(dueDate) }) };
}

function getPreorderBadge({ t, today, formatDate }: BadgeContext, preorder: ListedOrder): BadgeProps {
  if (preorder.status === 'voided') {
    return { tone: 'neutral', label: t('orders.status.cancelled') };
  }
  if (preorder.status === 'converted') {
    return { tone: 'success', label: t('orders.status.invoiced') };
  }
  const deliveryDate = preorder.deliveryDate ?? today;
  if (deliveryDate === today) {
    return { tone: 'warning', label: t('orders.status.deliverToday') };
  }
  return deliveryDate < today
    ? { tone: 'error', label: t('orders.status.late') }
    : { tone: 'info', label: t('orders.status.deliverOn', { date: formatDate(deliveryDate) }) };
}

function getPaymentBadge({ t }: BadgeContext, payment: Payment): BadgeProps {
  return payment.reversedAt === null
    ? {
        tone: payment.kind === 'refund' ? 'warning' : 'success',
        label: t(`common.paymentMethods.${payment.method}`),
      }
    : { tone: 'neutral', label: t('payments.reversed') };
}

const CREDIT_NOTE_TONES = { open: 'warning', applied: 'success', voided: 'neutral' } as const;

function getCreditNoteBadge({ t }: BadgeContext, { status }: CreditNote): BadgeProps {
  return { tone: CREDIT_NOTE_TONES[status], label: t(`returns.status.${status}`) };
}

interface DocumentSummary {
  badge: BadgeProps;
  amountCents: number;
  openDetail(): void;
}

/** How lists and detail screens present a document of any kind. */
export function useDocumentSummary(document: SalesDocument): DocumentSummary {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const context = { ...useFormatters(), t, today: useProfile().today };
  switch (document.kind) {
    case 'invoice':
    case 'opening_balance':
      return {
        badge: getInvoiceBadge(context, document),
        amountCents: document.totalCents,
        openDetail: () => navigation.push('InvoiceDetail', { orderId: document.id }),
      };
    case 'preorder':
      return {
        badge: getPreorderBadge(context, document),
        amountCents: document.totalCents,
        openDetail: () => navigation.push('PreorderDetail', { orderId: document.id }),
      };
    case 'sale':
    case 'collection':
    case 'refund':
      return {
        badge: getPaymentBadge(context, document),
        amountCents: document.amountCents,
        openDetail: () => navigation.push('PaymentDetail', { paymentId: document.id }),
      };
    case 'return':
    case 'cancellation':
      return {
        badge: getCreditNoteBadge(context, document),
        amountCents: document.totalCents,
        openDetail: () => navigation.push('CreditNoteDetail', { creditNoteId: document.id }),
      };
  }
}
