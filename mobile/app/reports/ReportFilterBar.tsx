import { REPORT_DEFINITIONS, type ReportRequest } from '@carreta/domain/reports/reportRequest';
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
  return (
    <FilterChip
      label={t(`common.fields.${dimension}`)}
      options={useFilterOptions(dimension, request.filters)}
      value={request.filters[dimension] ?? null}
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
