import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { ScanButton, type ScanFeedback } from '../../components/scanner/ScanButton';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFindScannedProduct } from '../../hooks/products/useProductList';
import type { StockedProduct } from '../../services/queries/stockQueries';

interface ProductScanButtonProps {
  /** Where the selected product's quantity is taken. Null yields the company-wide quantity. */
  locationId: string | null;
  isTonal?: boolean;
  onSelect(product: StockedProduct): void;
}

/** Scans one product. For an unknown barcode it offers an administrator to create the product. */
export function ProductScanButton({ locationId, isTonal, onSelect }: ProductScanButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const findScannedProduct = useFindScannedProduct();
  const [unknownBarcode, setUnknownBarcode] = useState<string | null>(null);

  async function handleScan(barcode: string): Promise<ScanFeedback | void> {
    const match = await findScannedProduct({ scope: 'all', locationId }, barcode);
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
