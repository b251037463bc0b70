import type { DateRange } from '@carreta/domain/reports/reportRequest';
import { addDays } from '@carreta/domain/utils/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Chip, ChipRow } from '../../../components/buttons/Chip';
import { Sheet } from '../../../components/dialogs/Sheet';
import { DateRangeFields } from '../../../components/forms/DateRangeFields';
import { useProfile } from '../../../context/SessionContext';
import { useFormatters } from '../../../hooks/core/useFormatters';

const PRESET_DAY_COUNTS = [1, 7, 30];

interface DateRangeProps {
  /** Null means no filter. */
  value: DateRange | null;
  onChange(value: DateRange | null): void;
}

function DateRangeSheet({ value, onChange, onClose }: DateRangeProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { today, historyStartDate, isAdmin } = useProfile();
  const [range, setRange] = useState(value ?? { startDate: today, endDate: today });

  function applyRange(newRange: DateRange | null): void {
    onClose();
    onChange(newRange);
  }

  return (
    <Sheet title={t('stock.moves.dates')} onClose={onClose}>
      <ChipRow>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={dayCount === 1 ? t('stock.moves.today') : t('stock.moves.lastDays', { dayCount })}
            onPress={() => applyRange({ startDate: addDays(today, 1 - dayCount), endDate: today })}
          />
        ))}
      </ChipRow>
      <DateRangeFields
        value={range}
        // Only administrators may read older moves from the server.
        minimumDate={isAdmin ? undefined : historyStartDate}
        onChange={setRange}
      />
      <Button label={t('stock.moves.applyDates')} onPress={() => applyRange(range)} />
      {value && (
        <Button variant="text" label={t('stock.moves.clearDates')} onPress={() => applyRange(null)} />
      )}
    </Sheet>
  );
}

export function DateRangeChip({ value, onChange }: DateRangeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={value ? formatDateRange(value) : t('stock.moves.dates')}
        isSelected={value !== null}
        opensMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
