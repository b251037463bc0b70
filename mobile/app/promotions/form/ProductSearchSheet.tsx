import type { Product } from '@carreta/domain/models/product';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/dialogs/Sheet';
import { FieldMessage } from '../../../components/forms/FieldFrame';
import { SearchField } from '../../../components/forms/SearchField';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useProductSearch } from '../../../hooks/promotions/usePromotions';

const MAX_RESULT_COUNT = 8;

interface ProductSearchSheetProps {
  onSelect(product: Product): void;
  onClose(): void;
}

export function ProductSearchSheet({ onSelect, onClose }: ProductSearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // The extra row tells whether more products match.
  const { data: products = [], isSuccess } = useProductSearch(query, MAX_RESULT_COUNT + 1);
  return (
    <Sheet title={t('promotions.form.chooseProduct')} onClose={onClose}>
      <SearchField placeholder={t('orders.editor.searchPlaceholder')} value={query} onChange={setQuery} />
      {products.length > 0 && (
        <RowGroup>
          {products.slice(0, MAX_RESULT_COUNT).map((product) => (
            <ListRow
              key={product.id}
              title={product.name}
              subtitle={product.sku}
              hasChevron={false}
              onPress={() => onSelect(product)}
            />
          ))}
        </RowGroup>
      )}
      {products.length > MAX_RESULT_COUNT && <FieldMessage hint={t('promotions.form.moreProducts')} />}
      {isSuccess && products.length === 0 && <FieldMessage hint={t('promotions.form.noProducts')} />}
    </Sheet>
  );
}
