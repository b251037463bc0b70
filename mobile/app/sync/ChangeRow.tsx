import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Avatar } from '../../components/cards/Avatar';
import { Column } from '../../components/layout/Row';
import { ListRow } from '../../components/lists/ListRow';
import { AppText } from '../../components/text/AppText';
import type { IconName } from '../../components/text/Icon';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useDismissRejectedChange } from '../../hooks/sync/useSyncStatus';
import type { ChangeSubject } from '../../services/database/tables';
import type { UnsyncedChange } from '../../services/sync/outbox';
import { spacing } from '../../styles/tokens';

const SUBJECT_ICONS: Record<ChangeSubject, IconName> = {
  approval: 'check-decagram-outline',
  category: 'shape-outline',
  company: 'domain',
  creditNote: 'keyboard-return',
  creditOverride: 'shield-check-outline',
  customer: 'storefront-outline',
  expense: 'gas-station-outline',
  fiscalDocument: 'file-certificate-outline',
  import: 'file-table-outline',
  invoice: 'receipt-text-outline',
  payment: 'cash-multiple',
  preorder: 'clipboard-text-clock-outline',
  priceList: 'tag-multiple-outline',
  product: 'package-variant-closed',
  promotion: 'sale-outline',
  refund: 'cash-refund',
  reviewItem: 'flag-outline',
  route: 'map-marker-path',
  routeRun: 'map-marker-path',
  routeSettlement: 'scale-balance',
  stockAdjustment: 'plus-minus-variant',
  stockReceipt: 'tray-arrow-down',
  stockTransfer: 'swap-horizontal',
  truck: 'truck-outline',
  user: 'account-outline',
  visit: 'map-marker-outline',
  void: 'cancel',
  warehouse: 'warehouse',
};

export function ChangeRow({ change }: { change: UnsyncedChange }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  const dismissChange = useDismissRejectedChange();
  const isRejected = change.status === 'rejected';
  return (
    <>
      <ListRow
        leading={<Avatar icon={SUBJECT_ICONS[change.subject]} tone={isRejected ? 'error' : 'info'} />}
        title={[t(`sync.subjects.${change.subject}`), change.number].filter(Boolean).join(' ')}
        subtitle={change.name ?? formatDateTime(change.occurredAt)}
        value={change.amountCents === null ? undefined : formatMoney(change.amountCents)}
      />
      {change.reason !== null && (
        <Column style={styles.reason}>
          <AppText variant="caption" color={isRejected ? 'error' : 'onSurfaceVariant'}>
            {t(`sync.reasons.${change.reason}`)}
          </AppText>
          {isRejected && (
            <Button
              variant="tonal"
              label={t('sync.dismiss')}
              onPress={() => dismissChange(change.sequence)}
            />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
