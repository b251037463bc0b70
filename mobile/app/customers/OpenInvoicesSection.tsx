import type { Order } from '@carreta/domain/models/order';
import { countDaysBetween } from '@carreta/domain/utils/dates';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../components/buttons/Button';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';

function OpenInvoiceRow({ invoice }: { invoice: Order }): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { formatMoney, formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const dueDate = invoice.dueDate ?? invoice.businessDate;
  const overdueDayCount = countDaysBetween(dueDate, today);
  const dueText =
    overdueDayCount === 0
      ? t('customers.dueToday')
      : t('customers.status.due', { date: formatDate(dueDate) });
  return (
    <ListRow
      title={invoice.number}
      subtitle={overdueDayCount > 0 ? t('customers.daysOverdue', { count: overdueDayCount }) : dueText}
      subtitleColor={overdueDayCount > 0 ? 'error' : undefined}
      value={formatMoney(invoice.balanceDueCents)}
      hasChevron
      onPress={() => navigation.push('InvoiceDetail', { orderId: invoice.id })}
    />
  );
}

export function OpenInvoicesSection({
  invoices,
  action,
}: {
  invoices: readonly Order[];
  action?: ButtonAction;
}): ReactNode {
  const { t } = useTranslation();
  if (invoices.length === 0) {
    return null;
  }
  return (
    <Section title={t('customers.openInvoices')} action={action}>
      <RowGroup>
        {invoices.map((invoice) => (
          <OpenInvoiceRow key={invoice.id} invoice={invoice} />
        ))}
      </RowGroup>
    </Section>
  );
}
