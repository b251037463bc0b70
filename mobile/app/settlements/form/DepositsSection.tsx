import {
  bankDepositSchema,
  MAX_DEPOSITS_PER_SETTLEMENT,
  type BankDeposit,
} from '@carreta/domain/models/routeSettlement';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Sheet } from '../../../components/dialogs/Sheet';
import { MoneyField, TextField } from '../../../components/forms/TextField';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useFormatters } from '../../../hooks/core/useFormatters';
import { useZodForm } from '../../../hooks/core/useZodForm';
import { allowEmpty, centsInput } from '../../../utils/formSchemas';

const depositFormSchema = z.object({
  amountCents: centsInput.pipe(bankDepositSchema.shape.amountCents),
  reference: allowEmpty(bankDepositSchema.shape.reference),
});

function DepositSheet({
  onSubmit,
  onClose,
}: {
  onSubmit(deposit: BankDeposit): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(depositFormSchema, { amountCents: '', reference: '' });
  return (
    <Sheet
      title={t('settlements.deposits.deposit')}
      subtitle={t('settlements.deposits.hint')}
      onClose={onClose}
    >
      <MoneyField control={control} name="amountCents" label={t('settlements.deposits.amount')} autoFocus />
      <TextField
        control={control}
        name="reference"
        label={t('settlements.deposits.reference')}
        autoCorrect={false}
      />
      <Button label={t('settlements.deposits.submit')} onPress={handleSubmit(onSubmit)} />
    </Sheet>
  );
}

interface DepositsSectionProps {
  deposits: readonly BankDeposit[];
  onChange(deposits: BankDeposit[]): void;
}

export function DepositsSection({ deposits, onChange }: DepositsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [isAdding, setIsAdding] = useState(false);

  function addDeposit(deposit: BankDeposit): void {
    onChange([...deposits, deposit]);
    setIsAdding(false);
  }

  return (
    <Section title={t('settlements.deposits.title')}>
      <RowGroup>
        {deposits.map(({ amountCents, reference }, index) => (
          <ListRow
            key={index}
            title={formatMoney(amountCents)}
            subtitle={reference ?? t('settlements.noReference')}
            trailing={
              <IconButton
                icon="close"
                color="onSurfaceVariant"
                label={t('settlements.deposits.remove', { amount: formatMoney(amountCents) })}
                onPress={() => onChange(deposits.filter((_deposit, otherIndex) => otherIndex !== index))}
              />
            }
          />
        ))}
        {deposits.length < MAX_DEPOSITS_PER_SETTLEMENT && (
          <ListRow icon="bank-plus" title={t('settlements.deposits.add')} onPress={() => setIsAdding(true)} />
        )}
      </RowGroup>
      {isAdding && <DepositSheet onSubmit={addDeposit} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
