import { pickChangedFields } from '@carreta/domain/commands/fieldChanges';
import {
  warehouseFieldsSchema,
  type Warehouse,
  type WarehouseFields,
} from '@carreta/domain/models/warehouse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { QueryScreen } from '../../components/layout/QueryView';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useOptionalRow } from '../../hooks/core/useOptionalRow';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useCreateWarehouse, useUpdateWarehouse } from '../../hooks/warehouses/useWarehouses';
import { allowEmpty } from '../../utils/formSchemas';
import type { ScreenProps } from '../navigation/types';

const warehouseFormSchema = warehouseFieldsSchema.extend({
  address: allowEmpty(warehouseFieldsSchema.shape.address),
});

function WarehouseForm({ warehouse }: { warehouse: Warehouse | null }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const navigation = useAppNavigation();
  const createWarehouse = useCreateWarehouse();
  const updateWarehouse = useUpdateWarehouse();
  const [original] = useState(warehouse);
  const form = useZodForm(warehouseFormSchema, {
    name: original?.name ?? '',
    address: original?.address ?? '',
    archivedAt: original?.archivedAt ?? null,
  });

  async function saveWarehouse(fields: WarehouseFields): Promise<void> {
    await (original
      ? updateWarehouse(original.id, pickChangedFields(original, fields))
      : createWarehouse(fields));
    navigation.goBack();
    showSuccess(t('stock.warehouses.saved'));
  }

  return (
    <FormScreen
      title={original ? t('stock.warehouses.editTitle') : t('stock.warehouses.newTitle')}
      form={form}
      submitLabel={t('stock.warehouses.submit')}
      onSubmit={saveWarehouse}
    >
      <TextField control={form.control} name="name" label={t('common.fields.name')} />
      <TextField control={form.control} name="address" label={t('common.fields.address')} />
    </FormScreen>
  );
}

export function WarehouseFormScreen({ route }: ScreenProps<'WarehouseForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('stock.warehouses.warehouse')}
      query={useOptionalRow('warehouses', route.params.warehouseId)}
      skeleton="form"
    >
      {(warehouse) => <WarehouseForm warehouse={warehouse} />}
    </QueryScreen>
  );
}
