import { pickChangedFields } from '@carreta/domain/commands/fieldChanges';
import { indexById } from '@carreta/domain/utils/collections';
import { buildStopChanges } from '@carreta/domain/rules/stopEdits';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StopListEditor } from './StopListEditor';
import { StopOrderControl } from './StopOrderControl';
import { WeekdayPicker } from './WeekdayPicker';
import { Button } from '../../components/buttons/Button';
import { DiscardGuard } from '../../components/dialogs/DiscardGuard';
import { FieldMessage, FieldRow } from '../../components/forms/FieldFrame';
import { SelectField } from '../../components/forms/Select';
import { TextField } from '../../components/forms/TextField';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { Section, SectionHeader } from '../../components/layout/Section';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormSubmission } from '../../hooks/core/useFormSubmission';
import { useNamedRowOptions, useUserOptions } from '../../hooks/core/useNamedRows';
import { useZodForm } from '../../hooks/core/useZodForm';
import {
  buildRouteFormValues,
  routeFormSchema,
  type RouteFormOutput,
} from '../../hooks/routes/routeFormSchema';
import {
  useCreateRoute,
  useRouteFormData,
  useUpdateRoute,
  type RouteFormData,
} from '../../hooks/routes/useRoutes';
import type { StopCustomer } from '../../services/queries/routeQueries';
import type { ScreenProps } from '../navigation/types';

interface RouteFormProps {
  data: RouteFormData;
  /** The latest selection that RouteCustomerPicker returned. */
  addedCustomers: StopCustomer[] | undefined;
}

function RouteForm({ data, addedCustomers }: RouteFormProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const navigation = useAppNavigation();
  const createRoute = useCreateRoute();
  const updateRoute = useUpdateRoute();
  const truckOptions = useNamedRowOptions('trucks');
  const sellerOptions = useUserOptions();
  // Changes are measured against the route that the form opened with, not one that a sync delivers meanwhile.
  const [original] = useState(data.route);
  const { control, handleSubmit, formState, getValues, setValue } = useZodForm(
    routeFormSchema,
    buildRouteFormValues(data),
  );
  const [weekdays, customers] = useWatch({ control, name: ['weekdays', 'customers'] });

  useEffect(() => {
    if (addedCustomers) {
      const customersById = indexById([...getValues('customers'), ...addedCustomers]);
      setValue('customers', [...customersById.values()], { shouldDirty: true });
    }
  }, [addedCustomers, getValues, setValue]);

  async function saveRoute({ customers: stops, ...fields }: RouteFormOutput): Promise<void> {
    const customerIds = stops.map((stop) => stop.id);
    if (original) {
      const originalIds = original.customers.map((customer) => customer.id);
      await updateRoute(
        original.id,
        pickChangedFields(original, fields),
        buildStopChanges(originalIds, customerIds),
      );
      navigation.goBack();
    } else {
      navigation.replace('RouteDetail', { routeId: await createRoute(fields, customerIds) });
    }
    showSuccess(t('routes.form.saved'));
  }

  function suggestSellerTruck(sellerId: string): void {
    const ownTruck = data.trucks.find((truck) => truck.sellerId === sellerId);
    if (ownTruck && getValues('truckId') === '') {
      setValue('truckId', ownTruck.id, { shouldDirty: true });
    }
  }

  function setCustomers(value: StopCustomer[]): void {
    setValue('customers', value, { shouldDirty: true });
  }

  function openCustomerPicker(): void {
    navigation.navigate('RouteCustomerPicker', {
      existingCustomerIds: customers.map((customer) => customer.id),
    });
  }

  const { submitForm, isSavingRef } = useFormSubmission(handleSubmit, saveRoute);
  const header = (
    <>
      <TextField control={control} name="name" label={t('common.fields.name')} autoCapitalize="words" />
      <FieldRow>
        <SelectField
          control={control}
          name="sellerId"
          label={t('common.fields.seller')}
          options={[{ value: '', label: t('routes.noSeller') }, ...sellerOptions]}
          isFlexible
          onChange={suggestSellerTruck}
        />
        <SelectField
          control={control}
          name="truckId"
          label={t('common.fields.truck')}
          options={[{ value: '', label: t('routes.noTruck') }, ...truckOptions]}
          isFlexible
        />
      </FieldRow>
      <Section title={t('routes.form.weekdays')}>
        <WeekdayPicker
          value={weekdays}
          onChange={(value) => setValue('weekdays', value, { shouldDirty: true })}
        />
        <FieldMessage hint={t('routes.form.weekdaysHint')} />
      </Section>
      <SectionHeader
        title={t('routes.stopCount', { count: customers.length })}
        action={{ label: t('routes.form.addCustomers'), icon: 'plus', onPress: openCustomerPicker }}
      />
      {customers.length > 3 && <StopOrderControl customers={customers} onChange={setCustomers} />}
    </>
  );
  return (
    <Screen
      title={original ? t('routes.form.editTitle') : t('routes.form.newTitle')}
      footer={<Button label={t('routes.form.submit')} onPress={submitForm} />}
    >
      <StopListEditor customers={customers} header={header} onChange={setCustomers} />
      <DiscardGuard hasUnsavedInput={formState.isDirty} isSavingRef={isSavingRef} />
    </Screen>
  );
}

export function RouteFormScreen({ route: { params } }: ScreenProps<'RouteForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('common.fields.route')}
      query={useRouteFormData(params.routeId)}
      skeleton="longForm"
    >
      {(data) => <RouteForm data={data} addedCustomers={params.addedCustomers} />}
    </QueryScreen>
  );
}
