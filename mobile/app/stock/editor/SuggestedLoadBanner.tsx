import type { ProductQuantity } from '@carreta/domain/rules/stockCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/cards/Banner';
import { useFormatters } from '../../../hooks/core/useFormatters';
import { useLoadSuggestion } from '../../../hooks/stock/useLoadSuggestion';

interface SuggestedLoadBannerProps {
  warehouseId: string;
  truckId: string;
  lines: readonly ProductQuantity[];
  onChange(lines: ProductQuantity[]): void;
}

/** A tap fills in the suggested products that have no quantity yet, so nothing typed is lost. */
export function SuggestedLoadBanner({
  warehouseId,
  truckId,
  lines,
  onChange,
}: SuggestedLoadBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const suggestion = useLoadSuggestion(warehouseId, truckId);
  if (!suggestion) {
    return null;
  }
  const { date, routeName, preorderCount } = suggestion;
  const enteredProductIds = new Set(lines.map((line) => line.productId));
  const missingLines = suggestion.lines.filter((line) => !enteredProductIds.has(line.productId));
  const canFill = missingLines.length > 0;
  return (
    <Banner
      icon="lightbulb-on-outline"
      title={t(canFill ? 'suggestions.load.apply' : 'suggestions.load.applied', { date: formatDate(date) })}
      message={
        preorderCount === 0
          ? t('suggestions.load.basis', { routeName })
          : t('suggestions.load.basisWithPreorders', { routeName, count: preorderCount })
      }
      onPress={canFill ? () => onChange([...lines, ...missingLines]) : undefined}
    />
  );
}
