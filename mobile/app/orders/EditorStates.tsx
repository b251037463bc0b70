import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { EmptyState } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import type { NamedRow } from '../../services/queries/namedRows';

export function NoProductsState(): ReactElement {
  const { t } = useTranslation();
  const { user, isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const action = {
    label: t('orders.editor.noProducts.action'),
    onPress: (): void => navigation.navigate('ProductForm', {}),
  };
  return (
    <EmptyState
      icon="package-variant-closed"
      title={t('orders.editor.noProducts.title')}
      message={t(`orders.editor.noProducts.${user.role}`)}
      action={isAdmin ? action : undefined}
    />
  );
}

export function NoTruckState(): ReactElement {
  const { t } = useTranslation();
  const { user, isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const action = {
    label: t('orders.editor.noTruck.action'),
    onPress: (): void => navigation.navigate('TruckForm', {}),
  };
  return (
    <EmptyState
      icon="truck-alert-outline"
      title={t('orders.editor.noTruck.title')}
      message={t(`orders.editor.noTruck.${user.role}`)}
      action={isAdmin ? action : undefined}
    />
  );
}

export function EmptyTruckState({
  truckId,
  customerId,
}: {
  truckId: string;
  customerId: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { user, isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const action = {
    label: t('orders.editor.emptyTruck.action'),
    onPress: (): void => navigation.navigate('StockTransfer', { toLocationId: truckId }),
  };
  const preorderAction = {
    label: t('orders.start.preorder'),
    onPress: (): void => navigation.replace('OrderEditor', { kind: 'preorder', customerId }),
  };
  return (
    <EmptyState
      icon="truck-outline"
      title={t('orders.editor.emptyTruck.title')}
      message={t(`orders.editor.emptyTruck.${user.role}`)}
      action={isAdmin ? action : undefined}
      secondaryAction={customerId === null ? undefined : preorderAction}
    />
  );
}

export function TruckChooser({
  trucks,
  onSelect,
}: {
  trucks: readonly NamedRow[];
  onSelect(truckId: string): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <Section title={t('orders.editor.chooseTruck')}>
        <RowGroup>
          {trucks.map(({ id, name }) => (
            <ListRow key={id} icon="truck-outline" title={name} onPress={() => onSelect(id)} />
          ))}
        </RowGroup>
      </Section>
    </ScrollContent>
  );
}
