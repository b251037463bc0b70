import { NULL_ROW_ID, REPORT_DEFINITIONS, type ReportRequest } from '@carreta/domain/reports/reportRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportDateChip } from './ReportDateChip';
import { ChipRow } from '../../components/buttons/Chip';
import { FilterChip } from '../../components/buttons/FilterChip';
import { ListControls } from '../../components/lists/VirtualList';
import { useProfile } from '../../context/SessionContext';
import { useFilterOptions, type ChipDimension } from '../../hooks/reports/useFilterOptions';

interface ReportFilterBarProps {
  request: ReportRequest;
  onChange(request: ReportRequest): void;
}

function DimensionChip({
  dimension,
  request,
  onChange,
}: ReportFilterBarProps & { dimension: ChipDimension }): ReactElement {
  const { t } = useTranslation();
  const value = request.filters[dimension] ?? null;
  const options = useFilterOptions(dimension);
  const nullOptions =
    value === NULL_ROW_ID && dimension !== 'seller'
      ? [{ value, label: t(`reports.unnamed.${dimension}`) }]
      : [];
  return (
    <FilterChip
      label={t(`common.fields.${dimension}`)}
      options={[...nullOptions, ...options]}
      value={value}
      onChange={(id) =>
        onChange({ ...request, filters: { ...request.filters, [dimension]: id ?? undefined } })
      }
    />
  );
}

export function ReportFilterBar(props: ReportFilterBarProps): ReactElement {
  const { isAdmin } = useProfile();
  const { request, onChange } = props;
  const { kind, startDate, endDate } = request;
  return (
    <ListControls>
      <ChipRow>
        <ReportDateChip
          value={{ startDate, endDate }}
          isSingleDay={REPORT_DEFINITIONS[kind].isBalance}
          onChange={(range) => onChange({ ...request, ...range })}
        />
        {kind !== 'lowStock' && (
          <>
            {isAdmin && <DimensionChip dimension="seller" {...props} />}
            <DimensionChip dimension="route" {...props} />
            <DimensionChip dimension="truck" {...props} />
          </>
        )}
      </ChipRow>
    </ListControls>
  );
}
