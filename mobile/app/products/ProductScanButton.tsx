import type { Product } from '@carreta/domain/models/product';
import { findProductByBarcode } from '@carreta/domain/rules/barcode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { ScanButton, type ScanFeedback } from '../../components/scanner/ScanButton';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';

interface ProductScanButtonProps<Item> {
  /** The whole catalog, so that a barcode without a match is really unknown. */
  products: readonly Item[];
  isTonal?: boolean;
  onSelect(product: Item): void;
}

/** Scans one product. For an unknown barcode it offers an administrator to create the product. */
export function ProductScanButton<Item extends Product>({
  products,
  isTonal,
  onSelect,
}: ProductScanButtonProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const [unknownBarcode, setUnknownBarcode] = useState<string | null>(null);

  function handleScan(barcode: string): ScanFeedback | void {
    const match = findProductByBarcode(products, barcode);
    if (match) {
      onSelect(match.product);
    } else if (isAdmin) {
      setUnknownBarcode(barcode);
    } else {
      return { tone: 'error', title: t('catalog.unknownBarcode.title'), message: barcode };
    }
  }

  function openProductForm(barcode: string): void {
    setUnknownBarcode(null);
    navigation.navigate('ProductForm', { barcode });
  }

  return (
    <>
      <ScanButton isTonal={isTonal} onScan={handleScan} />
      {unknownBarcode !== null && (
        <ConfirmDialog
          title={t('catalog.unknownBarcode.title')}
          message={t('catalog.unknownBarcode.message', { barcode: unknownBarcode })}
          confirmLabel={t('catalog.unknownBarcode.confirm')}
          onConfirm={() => openProductForm(unknownBarcode)}
          onCancel={() => setUnknownBarcode(null)}
        />
      )}
    </>
  );
}
