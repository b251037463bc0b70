import type { ProductQuantity } from '@carreta/domain/rules/stockCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { useListProducts, useProductCount } from '../../../hooks/products/useProductList';

interface SelectAllButtonProps {
  locationId: string;
  onSelect(lines: ProductQuantity[]): void;
}

/** Selects the whole stock of a location. It is hidden while there is none. */
export function SelectAllButton({ locationId, onSelect }: SelectAllButtonProps): ReactNode {
  const { t } = useTranslation();
  const filter = { scope: 'available', locationId } as const;
  const { data: productCount = 0 } = useProductCount(filter);
  const listProducts = useListProducts();

  async function selectStock(): Promise<void> {
    const products = await listProducts(filter);
    onSelect(products.map(({ id, quantity }) => ({ productId: id, quantity })));
  }

  return (
    productCount > 0 && (
      <Button variant="tonal" icon="check-all" label={t('stock.transfer.selectAll')} onPress={selectStock} />
    )
  );
}
