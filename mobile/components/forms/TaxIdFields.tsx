import type { TaxIdType } from '@carreta/domain/models/party';
import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from './FieldFrame';
import { SelectField } from './Select';
import { TextField, type FormBinding } from './TextField';

interface TaxIdFieldsProps<Values extends FieldValues, Output> extends FormBinding<Values, Output> {
  typeName: FieldPath<Values>;
  types: readonly TaxIdType[];
}

/** One row with the type of a tax ID, bound to typeName, and its number, bound to name. */
export function TaxIdFields<Values extends FieldValues, Output>({
  control,
  name,
  typeName,
  types,
}: TaxIdFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <SelectField
        control={control}
        name={typeName}
        label={t('common.fields.taxIdType')}
        options={types.map((type) => ({ value: type, label: t(`common.taxIdTypes.${type}`) }))}
        isFlexible
      />
      <TextField
        control={control}
        name={name}
        label={t('common.fields.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
        isFlexible
      />
    </FieldRow>
  );
}
