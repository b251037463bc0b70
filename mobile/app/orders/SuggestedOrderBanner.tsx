import type { DraftLine } from '@carreta/domain/rules/orderPricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/cards/Banner';
import { useHasDraftLines, type DraftStore } from '../../hooks/orders/useDraftStore';

interface SuggestedOrderBannerProps {
  store: DraftStore;
  lines: readonly DraftLine[];
}

/** Adds the suggested lines and keeps what is already typed. It stays afterwards, so that the rows below do not move. */
export function SuggestedOrderBanner({ store, lines }: SuggestedOrderBannerProps): ReactElement {
  const { t } = useTranslation();
  const isApplied = useHasDraftLines(store, lines);

  function addMissingLines(): void {
    store.setValue([...store.getValue(), ...lines.filter((line) => !store.findLine(line.productId))]);
  }

  return isApplied ? (
    <Banner tone="success" icon="check" title={t('suggestions.order.added')} />
  ) : (
    <Banner icon="repeat" title={t('suggestions.order.add')} onPress={addMissingLines} />
  );
}
