import { DENOMINATIONS } from '@carreta/domain/countries/denominations';
import { splitIntoChunks } from '@carreta/domain/utils/collections';
import { sumDenominations, type DenominationCounts } from '@carreta/domain/rules/routeCash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Sheet } from '../../../components/dialogs/Sheet';
import { Input } from '../../../components/forms/Input';
import { Row } from '../../../components/layout/Row';
import { useProfile } from '../../../context/SessionContext';
import { useFormatters } from '../../../hooks/core/useFormatters';

const COLUMN_COUNT = 2;

interface DenominationSheetProps {
  counts: DenominationCounts;
  onChange(counts: DenominationCounts): void;
  onSubmit(totalCents: number): void;
  onClose(): void;
}

export function DenominationSheet({
  counts,
  onChange,
  onSubmit,
  onClose,
}: DenominationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { company } = useProfile();
  const { formatMoney, formatShortMoney } = useFormatters();
  const totalCents = sumDenominations(counts);
  return (
    <Sheet
      title={t('settlements.cash.countByBills')}
      subtitle={t('settlements.cash.countByBillsHint')}
      onClose={onClose}
    >
      {splitIntoChunks(DENOMINATIONS[company.currency], COLUMN_COUNT).map((denominations, rowIndex) => (
        <Row key={rowIndex} gap="md">
          {denominations.map((valueCents) => (
            <Input
              key={valueCents}
              label={formatShortMoney(valueCents)}
              prefix="×"
              placeholder="0"
              value={String(counts[valueCents] || '')}
              onChangeText={(text) => onChange({ ...counts, [valueCents]: Number(text.replace(/\D/g, '')) })}
              inputMode="numeric"
              maxLength={4}
              selectTextOnFocus
              isFlexible
            />
          ))}
        </Row>
      ))}
      <Button
        label={t('settlements.cash.useTotal', { amount: formatMoney(totalCents) })}
        onPress={() => onSubmit(totalCents)}
      />
    </Sheet>
  );
}
