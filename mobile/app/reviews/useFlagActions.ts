import { useTranslation } from 'react-i18next';
import { REVIEW_KINDS } from './reviewKinds';
import type { ButtonAction } from '../../components/buttons/Button';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useOpenDocument } from '../../hooks/reviews/useOpenDocument';
import type { FlagEntry } from '../../services/queries/reviewQueries';

/** The screens that resolve or explain a review item. A resolved item links only to its document. */
export function useFlagActions(entry: FlagEntry): ButtonAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openDocument = useOpenDocument();
  const { referenceId, referenceNumber, documentType, customerId, locationId, productId } = entry;
  const resolution = entry.resolvedAt === null ? REVIEW_KINDS[entry.kind].resolution : undefined;
  const actions: ButtonAction[] = [];

  if (resolution === 'stock' && locationId !== null && productId !== null) {
    actions.push(
      {
        icon: 'swap-horizontal',
        label: t('reviews.actions.transfer'),
        onPress: () => navigation.navigate('StockTransfer', { toLocationId: locationId }),
      },
      {
        icon: 'plus-minus-variant',
        label: t('reviews.actions.adjust'),
        onPress: () => navigation.navigate('StockAdjustment', { locationId, productId }),
      },
    );
  } else if (resolution === 'customer' && customerId !== null) {
    actions.push({
      icon: 'storefront-outline',
      label: t('reviews.actions.customer'),
      onPress: () => navigation.navigate('CustomerDetail', { customerId }),
    });
  } else if (resolution === 'truck' && locationId !== null) {
    actions.push({
      icon: 'truck-outline',
      label: t('reviews.actions.truck'),
      onPress: () => navigation.navigate('TruckDetail', { truckId: locationId }),
    });
  } else if (resolution === 'route') {
    actions.push({
      icon: 'map-marker-path',
      label: t('reviews.actions.route'),
      onPress: () => navigation.navigate('RouteDetail', { routeId: referenceId }),
    });
  }
  if (documentType !== null) {
    actions.push({
      icon: 'file-document-outline',
      label: referenceNumber ?? t('reviews.actions.document'),
      onPress: () => openDocument(documentType, referenceId),
    });
  }
  return actions;
}
