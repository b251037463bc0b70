import type { Truck } from '@carreta/domain/models/truck';
import type { Warehouse } from '@carreta/domain/models/warehouse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { ArchiveButton } from '../../../components/dialogs/ArchiveButton';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { useAppNavigation } from '../../../hooks/core/useAppNavigation';
import { useLocationStockSummary } from '../../../hooks/stock/useLocationStockSummary';

interface LocationArchiveButtonProps {
  location: Warehouse | Truck;
  consequence: string;
  onChange(changes: { archivedAt: string | null }): Promise<unknown>;
}

/** A location must be empty to be archived, because no screen moves stock out of an archived one. */
export function LocationArchiveButton({
  location,
  consequence,
  onChange,
}: LocationArchiveButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: summary } = useLocationStockSummary(location.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (location.archivedAt !== null || !summary?.productCount) {
    return <ArchiveButton item={location} consequence={consequence} onChange={onChange} />;
  }

  function openTransfer(): void {
    setIsDialogOpen(false);
    navigation.navigate('StockTransfer', { fromLocationId: location.id });
  }

  return (
    <>
      <IconButton
        icon="archive-outline"
        label={t('common.archive.archive')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('stock.archiveBlocked.title', { name: location.name })}
          message={t('stock.archiveBlocked.message')}
          confirmLabel={t('stock.transfer.titles.transfer')}
          onConfirm={openTransfer}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
