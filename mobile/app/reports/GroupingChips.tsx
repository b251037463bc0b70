import { REPORT_DEFINITIONS, type Grouping, type ReportRequest } from '@carreta/domain/reports/reportRequest';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { useProfile } from '../../context/SessionContext';

interface GroupingChipsProps {
  request: ReportRequest;
  onChange(grouping: Grouping): void;
}

export function GroupingChips({ request, onChange }: GroupingChipsProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  // The grouping that the screen opens with comes first, so that its chip starts in view.
  const [initialGrouping] = useState(request.grouping);
  const otherGroupings = REPORT_DEFINITIONS[request.kind].groupings.filter(
    (grouping) => grouping !== initialGrouping && (isAdmin || grouping !== 'seller'),
  );
  if (otherGroupings.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {[initialGrouping, ...otherGroupings].map((grouping) => (
        <Chip
          key={grouping}
          label={t(`reports.groupBy.${grouping}`)}
          isSelected={grouping === request.grouping}
          onPress={() => onChange(grouping)}
        />
      ))}
    </ChipRow>
  );
}
