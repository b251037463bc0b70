import { centsSchema, idSchema } from '@carreta/domain/models/primitives';
import type { CountedQuantities } from '@carreta/domain/rules/stockCounts';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatAssignment } from './formatAssignment';
import { StockCountList } from './StockCountList';
import { Button, type ButtonAction } from '../../components/buttons/Button';
import { DiscardGuard } from '../../components/dialogs/DiscardGuard';
import { AmountField } from '../../components/forms/AmountField';
import { SelectField } from '../../components/forms/Select';
import { QueryScreen, QueryView } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/Section';
import { EmptyState } from '../../components/lists/EmptyState';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useFormSubmission } from '../../hooks/core/useFormSubmission';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useExpectedStock, useRouteStartOptions, useStartRouteRun } from '../../hooks/routeRuns/useRouteRuns';
import { useTrackingActions } from '../../hooks/tracking/useTracking';
import type { RouteStartOptions } from '../../services/queries/routeDayQueries';
import { centsInput, defaultToZero } from '../../utils/formSchemas';
import type { ScreenProps } from '../navigation/types';

const startFormSchema = z.object({
  truckId: idSchema,
  openingCashCents: defaultToZero(centsInput.pipe(centsSchema)),
});

interface RouteStartFormProps {
  options: RouteStartOptions;
  defaultTruckId: string;
}

function RouteStartForm({ options, defaultTruckId }: RouteStartFormProps): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const { formatCentsInput } = useFormatters();
  const { showSuccess, showError } = useFeedback();
  const navigation = useAppNavigation();
  const startRouteRun = useStartRouteRun();
  const { isDisclosureDue } = useTrackingActions();
  const { route, trucks, previousOpeningCashCents } = options;
  const { control, handleSubmit, formState } = useZodForm(startFormSchema, {
    truckId: defaultTruckId,
    openingCashCents: previousOpeningCashCents === 0 ? '' : formatCentsInput(previousOpeningCashCents),
  });
  const truckId = useWatch({ control, name: 'truckId' });
  const stockQuery = useExpectedStock(truckId);
  // Null until the seller reports a difference.
  const [countedQuantities, setCountedQuantities] = useState<CountedQuantities | null>(null);
  const differenceCount = Object.keys(countedQuantities ?? {}).length;
  const { submitForm, isSavingRef } = useFormSubmission(handleSubmit, async (values) => {
    const showsDisclosure = await isDisclosureDue();
    const result = await startRouteRun({
      ...values,
      routeId: route?.id ?? null,
      countedQuantities: countedQuantities ?? {},
    });
    if (result.ok && showsDisclosure) {
      navigation.replace('TrackingDisclosure');
      return;
    }
    navigation.goBack();
    if (result.ok) {
      showSuccess(t('routeRuns.start.started'));
    } else {
      showError(t('routeRuns.start.alreadyOpen'));
    }
  });

  const countAction: ButtonAction = countedQuantities
    ? { label: t('routeRuns.start.discardCount'), onPress: () => setCountedQuantities(null) }
    : { label: t('routeRuns.start.reportDifference'), onPress: () => setCountedQuantities({}) };
  const header = (
    <>
      <AmountField control={control} name="openingCashCents" label={t('settlements.cash.opening')} />
      {trucks.length > 1 && (
        <SelectField
          control={control}
          name="truckId"
          label={t('common.fields.truck')}
          options={trucks.map((truck) => ({ value: truck.id, label: truck.name }))}
          onChange={() => setCountedQuantities(null)}
        />
      )}
      <SectionHeader title={t('routeRuns.start.load')} action={countAction} />
      {isAdmin && !countedQuantities && (
        <Button
          variant="tonal"
          icon="truck-plus-outline"
          label={t('stock.transfer.titles.load')}
          onPress={() => navigation.navigate('StockTransfer', { toLocationId: truckId })}
        />
      )}
    </>
  );
  const submitLabel =
    differenceCount === 0
      ? t('routeRuns.start.submit')
      : t('routeRuns.start.submitWithDifferences', { count: differenceCount });
  return (
    <Screen
      title={t('routeRuns.start.title')}
      subtitle={formatAssignment(t, {
        routeName: route?.name ?? null,
        truckName: trucks.length === 1 ? trucks[0]?.name : null,
      })}
      footer={<Button label={submitLabel} onPress={submitForm} />}
    >
      <QueryView query={stockQuery}>
        {(expectedStock) => (
          <StockCountList
            expectedStock={expectedStock}
            countedQuantities={countedQuantities ?? {}}
            isReadOnly={!countedQuantities}
            header={header}
            onChange={setCountedQuantities}
          />
        )}
      </QueryView>
      <DiscardGuard hasUnsavedInput={formState.isDirty || differenceCount > 0} isSavingRef={isSavingRef} />
    </Screen>
  );
}

export function RouteStartScreen({ route }: ScreenProps<'RouteStart'>): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const addTruckAction: ButtonAction = {
    label: t('trucks.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('TruckForm', {}),
  };
  return (
    <QueryScreen title={t('routeRuns.start.title')} query={useRouteStartOptions(route.params.routeId)}>
      {(options) =>
        options.defaultTruckId === null ? (
          <Screen title={t('routeRuns.start.title')}>
            <EmptyState
              icon="truck-outline"
              title={t('routeRuns.start.noTruckTitle')}
              message={
                isAdmin ? t('routeRuns.start.noTruckAdminMessage') : t('routeRuns.start.noTruckSellerMessage')
              }
              action={isAdmin ? addTruckAction : undefined}
            />
          </Screen>
        ) : (
          <RouteStartForm options={options} defaultTruckId={options.defaultTruckId} />
        )
      }
    </QueryScreen>
  );
}
