import { pickChangedFields } from '@carreta/domain/commands/fieldChanges';
import type { Customer } from '@carreta/domain/models/customer';
import type { Coordinates } from '@carreta/domain/models/tracking';
import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BillingFields } from './BillingFields';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/Select';
import { MoneyField, NumberField, TextField } from '../../components/forms/TextField';
import { QueryScreen } from '../../components/layout/QueryView';
import { SectionHeader } from '../../components/layout/Section';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useNamedRowOptions } from '../../hooks/core/useNamedRows';
import { useOptionalRow } from '../../hooks/core/useOptionalRow';
import { useZodForm } from '../../hooks/core/useZodForm';
import {
  buildCustomerFormValues,
  createCustomerFormSchema,
  type CustomerFormOutput,
  type CustomerFormValues,
} from '../../hooks/customers/customerFormSchema';
import { useCreateCustomer, useUpdateCustomer } from '../../hooks/customers/useCustomers';
import { PinField } from '../maps/PinField';
import type { ScreenProps } from '../navigation/types';

interface FieldGroupProps {
  control: Control<CustomerFormValues, unknown, CustomerFormOutput>;
}

function CreditFields({ control }: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  const priceListOptions = [
    { value: '', label: t('customers.form.basePrices') },
    ...useNamedRowOptions('priceLists'),
  ];
  return (
    <>
      <SectionHeader title={t('customers.form.creditSection')} />
      <FieldRow>
        <MoneyField
          control={control}
          name="creditLimitCents"
          label={t('customers.form.creditLimit')}
          hint={t('customers.form.creditLimitHint')}
          isFlexible
        />
        <NumberField
          control={control}
          name="creditDays"
          label={t('customers.form.creditDays')}
          inputMode="numeric"
          isFlexible
        />
      </FieldRow>
      <SelectField
        control={control}
        name="priceListId"
        label={t('customers.form.priceList')}
        options={priceListOptions}
      />
    </>
  );
}

interface CustomerFormProps {
  customer: Customer | null;
  routeId: string;
  pickedPin: Coordinates | undefined;
  startsVisit: boolean;
}

function CustomerForm({ customer, routeId, pickedPin, startsVisit }: CustomerFormProps): ReactElement {
  const { t } = useTranslation();
  const { company, isAdmin } = useProfile();
  const { showSuccess } = useFeedback();
  const navigation = useAppNavigation();
  const createCustomer = useCreateCustomer();
  const updateCustomer = useUpdateCustomer();
  const routeOptions = useNamedRowOptions('routes');
  // Changes are measured against the row that the form opened with, not one that a sync delivers meanwhile.
  const [original] = useState(customer);
  const form = useZodForm(
    createCustomerFormSchema(company.country),
    buildCustomerFormValues(original, routeId, useFormatters()),
  );
  const { control } = form;

  async function saveCustomer(output: CustomerFormOutput): Promise<void> {
    if (original) {
      await updateCustomer(original.id, pickChangedFields(original, output.fields));
      navigation.goBack();
    } else {
      navigation.replace(startsVisit ? 'Visit' : 'CustomerDetail', {
        customerId: await createCustomer(output.fields, output.routeId),
      });
    }
    showSuccess(t('customers.form.saved'));
  }

  return (
    <FormScreen
      title={original ? t('customers.form.editTitle') : t('customers.form.newTitle')}
      form={form}
      submitLabel={t('customers.form.submit')}
      onSubmit={saveCustomer}
    >
      <TextField control={control} name="name" label={t('common.fields.name')} autoCapitalize="words" />
      <TextField control={control} name="phone" label={t('common.fields.phone')} inputMode="tel" />
      <TextField control={control} name="address" label={t('common.fields.address')} />
      <PinField form={form} pickedPin={pickedPin} />
      {!original && routeOptions.length > 0 && (
        <SelectField
          control={control}
          name="routeId"
          label={t('common.fields.route')}
          options={[{ value: '', label: t('customers.noRoute') }, ...routeOptions]}
        />
      )}
      <BillingFields form={form} />
      {isAdmin && <CreditFields control={control} />}
    </FormScreen>
  );
}

export function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>): ReactElement {
  const { t } = useTranslation();
  const { customerId, routeId = '', pickedPin, startsVisit = false } = route.params;
  return (
    <QueryScreen
      title={t('customers.customer')}
      query={useOptionalRow('customers', customerId)}
      skeleton="longForm"
    >
      {(customer) => (
        <CustomerForm customer={customer} routeId={routeId} pickedPin={pickedPin} startsVisit={startsVisit} />
      )}
    </QueryScreen>
  );
}
