import { getDayRange, getPresetRange, type DatePreset } from '@carreta/domain/reports/dateRanges';
import { isValidReportRange, type DateRange } from '@carreta/domain/reports/reportRequest';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Chip, ChipGroup } from '../../components/buttons/Chip';
import { Banner } from '../../components/cards/Banner';
import { Sheet } from '../../components/dialogs/Sheet';
import { DateInput } from '../../components/forms/DateInput';
import { DateRangeFields } from '../../components/forms/DateRangeFields';
import { Section } from '../../components/layout/Section';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';

const RANGE_PRESETS: DatePreset[] = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
];
const DAY_PRESETS: DatePreset[] = ['today', 'yesterday', 'lastMonthEnd'];

interface ReportDateProps {
  value: DateRange;
  /** For a balance, which is as of one day. */
  isSingleDay?: boolean;
  onChange(value: DateRange): void;
}

function usePresetOptions({
  value,
  isSingleDay,
}: ReportDateProps): { label: string; range: DateRange; isMatch: boolean }[] {
  const { t } = useTranslation();
  const { today } = useProfile();
  return (isSingleDay ? DAY_PRESETS : RANGE_PRESETS).map((preset) => {
    const range = getPresetRange(preset, today);
    const isMatch = range.startDate === value.startDate && range.endDate === value.endDate;
    return { label: t(`reports.presets.${preset}`), range, isMatch };
  });
}

function ReportDateSheet({ onClose, ...props }: ReportDateProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const presets = usePresetOptions(props);
  const selectedPreset = presets.find((preset) => preset.isMatch);
  const [customRange, setCustomRange] = useState(props.value);
  const isValid = isValidReportRange(customRange);

  function applyRange(range: DateRange): void {
    onClose();
    props.onChange(range);
  }

  return (
    <Sheet title={t('reports.dates.title')} onClose={onClose}>
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => applyRange(preset.range)}
          />
        ))}
      </ChipGroup>
      <Section title={t('reports.dates.custom')}>
        {props.isSingleDay ? (
          <DateInput
            label={t('reports.dates.balanceDate')}
            value={customRange.endDate}
            maximumDate={today}
            onChange={(date) => setCustomRange(getDayRange(date))}
          />
        ) : (
          <DateRangeFields value={customRange} onChange={setCustomRange} />
        )}
      </Section>
      {!isValid && <Banner tone="error" icon="alert-circle-outline" title={t('reports.dates.tooLong')} />}
      <Button
        label={t('reports.dates.apply')}
        isDisabled={!isValid}
        onPress={() => applyRange(customRange)}
      />
    </Sheet>
  );
}

export function ReportDateChip(props: ReportDateProps): ReactElement {
  const { formatDateRange } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const selectedPreset = usePresetOptions(props).find((preset) => preset.isMatch);
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={selectedPreset?.label ?? formatDateRange(props.value)}
        isSelected
        opensMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportDateSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
