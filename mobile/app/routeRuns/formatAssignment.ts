import type { TFunction } from 'i18next';
import type { AssignmentNames } from '../../services/queries/assignmentNames';

/** Heredia Centro · Truck A */
export function formatAssignment(t: TFunction, { routeName, truckName }: Partial<AssignmentNames>): string {
  return [routeName ?? t('routeRuns.withoutRoute'), truckName].filter(Boolean).join(' · ');
}
