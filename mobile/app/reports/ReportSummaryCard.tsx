import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Summary, SummaryLine } from './presenters/presenter';
import { Card } from '../../components/cards/Card';
import { SegmentBar } from '../../components/charts/SegmentBar';
import { Divider } from '../../components/layout/Divider';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

function FigureLine({
  label,
  value,
  valueColor,
  isTotal,
  color,
}: SummaryLine & { color?: ColorName }): ReactElement {
  const colors = useColors();
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`}>
      {color && <View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
      <AppText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'onSurface' : 'onSurfaceVariant'}
        isFlexible
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? 'bodyStrong' : 'bodyMedium'} color={valueColor} isNumeric>
        {value}
      </AppText>
    </Row>
  );
}

export function ReportSummaryCard({ summary }: { summary: Summary }): ReactElement {
  const { label, value, valueColor, caption, segments = [], sections = [] } = summary;
  return (
    <Card>
      <Column gap="none">
        <View accessible role="group" aria-label={`${label}: ${value}`}>
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
          <FittedText color={valueColor}>{value}</FittedText>
        </View>
        {caption ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        ) : null}
      </Column>
      {segments.length > 0 && (
        <View style={styles.separator}>
          <SegmentBar height={14} segments={segments.map(({ size, color }) => ({ value: size, color }))} />
        </View>
      )}
      {segments.map((segment) => (
        <FigureLine key={segment.label} {...segment} />
      ))}
      {sections
        .filter((section) => section.lines.length > 0)
        .map(({ title, lines }, index) => (
          <Fragment key={index}>
            <View style={styles.separator}>
              <Divider />
            </View>
            {title ? <AppText variant="label">{title}</AppText> : null}
            {lines.map((line) => (
              <FigureLine key={line.label} {...line} />
            ))}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  separator: { paddingVertical: spacing.xs },
});
