import type { OrderedStops } from '@carreta/domain/rules/orderStopsByPins';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/cards/Banner';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useOrderStops } from '../../hooks/routes/useRoutes';
import type { StopCustomer } from '../../services/queries/routeQueries';

interface StopOrderControlProps {
  customers: StopCustomer[];
  onChange(customers: StopCustomer[]): void;
}

function joinIds(customers: readonly StopCustomer[]): string {
  return customers.map((customer) => customer.id).join();
}

/** Orders the stops by their pins. The result and its undo button stay until the list changes again. */
export function StopOrderControl({ customers, onChange }: StopOrderControlProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { formatDistance } = useFormatters();
  const orderStops = useOrderStops();
  const [result, setResult] = useState<
    (OrderedStops<StopCustomer> & { previousStops: StopCustomer[] }) | null
  >(null);

  async function applyOrder(): Promise<void> {
    const ordered = await orderStops(customers.map((customer) => customer.id));
    if (ordered) {
      setResult({ ...ordered, previousStops: customers });
      onChange(ordered.stops);
    } else {
      showError(t('suggestions.stopOrder.tooFewPins'));
    }
  }

  if (!result || joinIds(result.stops) !== joinIds(customers)) {
    return (
      <Button
        variant="tonal"
        icon="map-marker-distance"
        label={t('suggestions.stopOrder.action')}
        onPress={applyOrder}
      />
    );
  }
  const { metersBefore, metersAfter, unpinnedCount, previousStops } = result;
  const sentences = [
    t('suggestions.stopOrder.explanation'),
    unpinnedCount > 0 && t('suggestions.stopOrder.unpinned', { count: unpinnedCount }),
  ];
  const message = sentences.filter(Boolean).join(' ');
  if (metersAfter >= metersBefore) {
    return (
      <Banner icon="map-marker-distance" title={t('suggestions.stopOrder.unchanged')} message={message} />
    );
  }
  const title = t('suggestions.stopOrder.shortened', {
    before: formatDistance(metersBefore),
    after: formatDistance(metersAfter),
  });
  return (
    <>
      <Banner tone="success" icon="map-marker-distance" title={title} message={message} />
      <Button
        variant="tonal"
        icon="undo"
        label={t('suggestions.stopOrder.undo')}
        onPress={() => onChange(previousStops)}
      />
    </>
  );
}
