import { pickChangedFields } from '@carreta/domain/commands/fieldChanges';
import { truckFieldsSchema, type Truck, type TruckFields } from '@carreta/domain/models/truck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/Select';
import { TextField } from '../../components/forms/TextField';
import { QueryScreen } from '../../components/layout/QueryView';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useUserOptions } from '../../hooks/core/useNamedRows';
import { useOptionalRow } from '../../hooks/core/useOptionalRow';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useCreateTruck, useUpdateTruck } from '../../hooks/trucks/useTrucks';
import { allowEmpty } from '../../utils/formSchemas';
import type { ScreenProps } from '../navigation/types';

const truckFormSchema = truckFieldsSchema.extend({ sellerId: allowEmpty(truckFieldsSchema.shape.sellerId) });

function TruckForm({ truck }: { truck: Truck | null }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const navigation = useAppNavigation();
  const createTruck = useCreateTruck();
  const updateTruck = useUpdateTruck();
  const sellerOptions = [{ value: '', label: t('trucks.noSeller') }, ...useUserOptions()];
  const [original] = useState(truck);
  const form = useZodForm(truckFormSchema, {
    name: original?.name ?? '',
    plate: original?.plate ?? '',
    sellerId: original?.sellerId ?? '',
    archivedAt: original?.archivedAt ?? null,
  });
  const { control } = form;

  async function saveTruck(fields: TruckFields): Promise<void> {
    await (original ? updateTruck(original.id, pickChangedFields(original, fields)) : createTruck(fields));
    navigation.goBack();
    showSuccess(t('trucks.form.saved'));
  }

  return (
    <FormScreen
      title={original ? t('trucks.form.editTitle') : t('trucks.form.newTitle')}
      form={form}
      submitLabel={t('trucks.form.submit')}
      onSubmit={saveTruck}
    >
      <TextField control={control} name="name" label={t('common.fields.name')} />
      <TextField
        control={control}
        name="plate"
        label={t('trucks.form.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="sellerId"
        label={t('common.fields.seller')}
        hint={t('trucks.form.sellerHint')}
        options={sellerOptions}
      />
    </FormScreen>
  );
}

export function TruckFormScreen({ route }: ScreenProps<'TruckForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('common.fields.truck')}
      query={useOptionalRow('trucks', route.params.truckId)}
      skeleton="form"
    >
      {(truck) => <TruckForm truck={truck} />}
    </QueryScreen>
  );
}
