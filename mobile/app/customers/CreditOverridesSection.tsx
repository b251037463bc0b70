import type { CreditOverride } from '@carreta/domain/models/creditOverride';
import type { Customer } from '@carreta/domain/models/customer';
import { canTakeCredit } from '@carreta/domain/rules/credit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Badge } from '../../components/cards/Badge';
import { Sheet } from '../../components/dialogs/Sheet';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useCreditOverrides, useDecideCreditOverride } from '../../hooks/orders/useOrders';
import { CreditOverrideSheet } from '../invoices/CreditOverrideSheet';

function DecisionSheet({ override, onClose }: { override: CreditOverride; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const decideOverride = useDecideCreditOverride();
  const isRequested = override.status === 'requested';

  async function saveDecision(status: 'granted' | 'denied'): Promise<void> {
    await decideOverride(override.id, status);
    onClose();
  }

  return (
    <Sheet
      title={t('orders.credit.exceededTitle', { amount: formatMoney(override.amountCents) })}
      subtitle={override.reason}
      onClose={onClose}
    >
      {isRequested && (
        <Button label={t('orders.override.submit.admin')} onPress={() => saveDecision('granted')} />
      )}
      <Button
        variant="dangerTonal"
        label={isRequested ? t('orders.override.deny') : t('orders.override.withdraw')}
        onPress={() => saveDecision('denied')}
      />
    </Sheet>
  );
}

/** The overrides that are requested or still unused. An administrator also grants one ahead of a visit here. */
export function CreditOverridesSection({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const { formatMoney } = useFormatters();
  const overrides = useCreditOverrides(customer.id).filter(
    ({ status }) => status === 'requested' || status === 'granted',
  );
  const [isGranting, setIsGranting] = useState(false);
  const [selectedOverride, setSelectedOverride] = useState<CreditOverride | null>(null);
  const canGrant = isAdmin && customer.archivedAt === null && canTakeCredit(customer);
  if (!canGrant && overrides.length === 0) {
    return null;
  }
  return (
    <Section title={t('orders.override.section')}>
      <RowGroup>
        {overrides.map((override) => (
          <ListRow
            key={override.id}
            title={formatMoney(override.amountCents)}
            subtitle={override.reason}
            trailing={
              override.status === 'granted' ? (
                <Badge tone="success" label={t('orders.override.granted')} />
              ) : (
                <Badge tone="warning" label={t('orders.override.requested')} />
              )
            }
            onPress={isAdmin ? () => setSelectedOverride(override) : undefined}
          />
        ))}
        {canGrant && (
          <ListRow
            icon="shield-check-outline"
            title={t('orders.override.action.admin')}
            onPress={() => setIsGranting(true)}
          />
        )}
      </RowGroup>
      {isGranting && <CreditOverrideSheet customer={customer} onClose={() => setIsGranting(false)} />}
      {selectedOverride && (
        <DecisionSheet override={selectedOverride} onClose={() => setSelectedOverride(null)} />
      )}
    </Section>
  );
}
