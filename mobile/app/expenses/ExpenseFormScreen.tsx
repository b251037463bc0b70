import type { DocumentOrigin } from '@carreta/domain/models/document';
import { expenseCategorySchema, expenseFieldsSchema } from '@carreta/domain/models/expense';
import { idSchema } from '@carreta/domain/models/primitives';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EXPENSE_ICONS } from './ExpenseRow';
import { Chip, ChipGroup } from '../../components/buttons/Chip';
import { AmountField } from '../../components/forms/AmountField';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/Select';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { TextField } from '../../components/forms/TextField';
import { QueryScreen } from '../../components/layout/QueryView';
import { RowGroup } from '../../components/lists/RowGroup';
import { PhotoField } from '../../components/photos/PhotoField';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useNamedRowOptions } from '../../hooks/core/useNamedRows';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useExpenseOrigin, useRecordExpense } from '../../hooks/expenses/useExpenses';
import type { ExpenseInput } from '../../services/entities/expenseService';
import { allowEmpty, centsInput } from '../../utils/formSchemas';

const expenseFormSchema = expenseFieldsSchema.extend({
  amountCents: centsInput.pipe(expenseFieldsSchema.shape.amountCents),
  note: allowEmpty(expenseFieldsSchema.shape.note),
  truckId: allowEmpty(idSchema),
  routeId: allowEmpty(idSchema),
});

function ExpenseForm({ origin }: { origin: DocumentOrigin }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useFeedback();
  const navigation = useAppNavigation();
  const recordExpense = useRecordExpense();
  const emptyOption = { value: '', label: t('common.none') };
  const truckOptions = [emptyOption, ...useNamedRowOptions('trucks')];
  const routeOptions = [emptyOption, ...useNamedRowOptions('routes')];
  const schema = expenseFormSchema.refine((values) => values.truckId !== null || values.routeId !== null, {
    path: ['truckId'],
    message: t('expenses.form.truckOrRouteRequired'),
  });
  const form = useZodForm(schema, {
    category: 'fuel',
    amountCents: '',
    paidFrom: origin.routeRunId === null ? 'company' : 'route_cash',
    truckId: origin.truckId ?? '',
    routeId: origin.routeId ?? '',
    note: '',
    photoId: null,
  });
  const { control } = form;
  const { field: category } = useController({ control, name: 'category' });
  const { field: paidFrom } = useController({ control, name: 'paidFrom' });
  const { field: photoId } = useController({ control, name: 'photoId' });

  async function saveExpense(input: ExpenseInput): Promise<void> {
    const result = await recordExpense(input);
    if (result.ok) {
      navigation.goBack();
      showSuccess(t('expenses.form.saved'));
    } else {
      paidFrom.onChange('company');
      showError(t('expenses.form.runClosed'));
    }
  }

  return (
    <FormScreen
      title={t('expenses.form.title')}
      form={form}
      submitLabel={t('expenses.form.submit')}
      onSubmit={saveExpense}
    >
      <AmountField control={control} name="amountCents" label={t('expenses.form.amount')} autoFocus />
      <ChipGroup role="radiogroup" aria-label={t('expenses.category')}>
        {expenseCategorySchema.options.map((value) => (
          <Chip
            key={value}
            icon={EXPENSE_ICONS[value]}
            label={t(`expenses.categories.${value}`)}
            isSelected={category.value === value}
            onPress={() => category.onChange(value)}
          />
        ))}
      </ChipGroup>
      {origin.routeRunId !== null && (
        <RowGroup>
          <SwitchRow
            title={t('expenses.form.fromRouteCash')}
            subtitle={t('expenses.form.fromRouteCashHint')}
            value={paidFrom.value === 'route_cash'}
            onChange={(usesRouteCash) => paidFrom.onChange(usesRouteCash ? 'route_cash' : 'company')}
          />
        </RowGroup>
      )}
      <FieldRow>
        <SelectField
          control={control}
          name="truckId"
          label={t('common.fields.truck')}
          options={truckOptions}
          isFlexible
        />
        <SelectField
          control={control}
          name="routeId"
          label={t('common.fields.route')}
          options={routeOptions}
          onChange={() => form.clearErrors('truckId')}
          isFlexible
        />
      </FieldRow>
      <TextField control={control} name="note" label={t('common.fields.note')} />
      <PhotoField
        purpose="receipt"
        label={t('expenses.receiptPhoto')}
        photoId={photoId.value}
        onChange={photoId.onChange}
      />
    </FormScreen>
  );
}

export function ExpenseFormScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('expenses.form.title')} query={useExpenseOrigin()} skeleton="amountForm">
      {(origin) => <ExpenseForm origin={origin} />}
    </QueryScreen>
  );
}
