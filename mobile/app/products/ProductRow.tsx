import { isFractionalUnit } from '@carreta/domain/rules/quantity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/cards/Badge';
import { ListRow } from '../../components/lists/ListRow';
import { Photo } from '../../components/photos/Photo';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useQuantityFormatters } from '../../hooks/core/useQuantityFormatters';
import type { StockedProduct } from '../../services/queries/stockQueries';
import { useIsNarrowLayout } from '../../hooks/core/useIsNarrowLayout';

const NO_BREAK_SPACE = '\u00a0';

/** On a narrower screen, the photo would leave too little room for the name. */
const MIN_PHOTO_SCREEN_WIDTH = 350;

interface ProductRowProps {
  product: StockedProduct;
  showsLowStockBadge?: boolean;
  onPress(): void;
}

export function ProductRow({ product, showsLowStockBadge, onPress }: ProductRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatUnitPrice, formatQuantity } = useFormatters();
  const { formatCases, formatUnits } = useQuantityFormatters();
  const isNarrow = useIsNarrowLayout(MIN_PHOTO_SCREEN_WIDTH);
  const { name, photoId, price, quantity, unit, caseSize, sku } = product;
  const casesText = formatCases(quantity, caseSize)?.replaceAll(' ', NO_BREAK_SPACE);
  return (
    <ListRow
      leading={!isNarrow && <Photo photoId={photoId} />}
      title={name}
      subtitle={`${formatUnitPrice(price)} · ${casesText ?? sku}`}
      value={isFractionalUnit(unit) ? formatUnits(quantity, unit) : formatQuantity(quantity)}
      valueColor={quantity < 0 ? 'error' : undefined}
      trailing={showsLowStockBadge && <Badge tone="warning" label={t('catalog.lowStockShort')} />}
      onPress={onPress}
    />
  );
}
