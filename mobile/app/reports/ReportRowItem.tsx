import { calculatePercent, getMeasureUnit } from '@carreta/domain/reports/figures';
import type { ReportRow } from '@carreta/domain/reports/report';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { usePresenterContext, type RowGrid, type RowNote } from './presenters/presenter';
import { REPORT_PRESENTERS } from './presenters/reportPresenters';
import { Touchable } from '../../components/buttons/Touchable';
import { Avatar, getInitials } from '../../components/cards/Avatar';
import { SegmentBar } from '../../components/charts/SegmentBar';
import { Column, Row } from '../../components/layout/Row';
import { ListRow } from '../../components/lists/ListRow';
import { AppText } from '../../components/text/AppText';
import type { PressHandler } from '../../hooks/core/usePressHandler';
import type { LoadedReport } from '../../services/reports/reportService';
import { spacing } from '../../styles/tokens';
import { getRowLabel } from '../../utils/reportLabels';

/** Below this width, in units of the font scale, an avatar would leave too little room for the name. */
const MIN_WIDTH_FOR_AVATAR = 350;

interface ReportRowItemProps {
  report: LoadedReport;
  row: ReportRow;
  onPress?: PressHandler;
}

function FigureGrid({ cells, columnCount }: RowGrid): ReactElement {
  return (
    <Row gap="none" align="flex-start" isWrapping style={styles.grid}>
      {cells.map(({ label, value, isTotal }) => (
        <Column key={label} gap="none" style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <AppText variant="small" color="onSurfaceVariant">
            {label}
          </AppText>
          <AppText variant={isTotal ? 'label' : 'caption'} isNumeric>
            {value}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

export function ReportRowItem({
  report: { request, totals },
  row,
  onPress,
}: ReportRowItemProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const context = usePresenterContext(request);
  const { t, formatFigure, formatDocument, formatLongDate, formatPercent } = context;
  const { grouping } = request;
  const { mainMeasure, describeRow } = REPORT_PRESENTERS[request.kind];
  const mainValue = row.figures[mainMeasure] ?? 0;

  function getShareNote(): RowNote | undefined {
    const percent = calculatePercent(mainValue, totals[mainMeasure] ?? 0);
    const isShareOfAmount = getMeasureUnit(mainMeasure) === 'Cents' && mainValue > 0 && !row.document;
    return isShareOfAmount && percent !== undefined
      ? { text: formatPercent(percent), color: 'onSurfaceVariant' }
      : undefined;
  }

  const {
    value = formatFigure(row.figures, mainMeasure),
    subtitle,
    note = getShareNote(),
    progressPercent,
    grid,
  } = describeRow(row, context);
  const label = grouping === 'day' ? formatLongDate(row.id) : getRowLabel(t, grouping, row);
  const hasAvatar =
    (grouping === 'customer' || grouping === 'seller') && width / fontScale >= MIN_WIDTH_FOR_AVATAR;
  const content = (
    <>
      <ListRow
        leading={hasAvatar && <Avatar text={getInitials(label)} />}
        title={label}
        subtitle={row.document ? formatDocument(row.document) : subtitle}
        value={value ?? undefined}
        valueColor={mainValue < 0 ? 'error' : undefined}
        hasChevron={false}
        trailing={
          note && (
            <AppText variant="smallStrong" color={note.color} isNumeric>
              {note.text}
            </AppText>
          )
        }
      />
      {progressPercent !== undefined && (
        <Column style={styles.progress}>
          <SegmentBar
            height={6}
            segments={[
              { value: progressPercent, color: 'primary' },
              { value: 100 - progressPercent, color: 'outlineVariant' },
            ]}
          />
        </Column>
      )}
      {grid && <FigureGrid {...grid} />}
    </>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  cell: { minWidth: 80, paddingBottom: spacing.sm },
});
