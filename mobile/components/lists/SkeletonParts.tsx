import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { RowGroup } from './RowGroup';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Card } from '../cards/Card';
import { Column, Row } from '../layout/Row';

const TITLE_WIDTHS: DimensionValue[] = ['70%', '55%', '80%', '60%', '72%'];
const LABEL_WIDTHS: DimensionValue[] = ['30%', '42%', '36%'];

export function SkeletonBar({
  width,
  height = 12,
}: {
  width: DimensionValue;
  height?: number;
}): ReactElement {
  return (
    <View style={{ width, height, borderRadius: radius.full, backgroundColor: useColors().outlineVariant }} />
  );
}

export function SkeletonCard({ titleWidth = '60%' }: { titleWidth?: DimensionValue }): ReactElement {
  return (
    <Card style={styles.card}>
      <SkeletonBar width={titleWidth} height={20} />
      <SkeletonBar width="45%" />
      <SkeletonBar width="30%" />
    </Card>
  );
}

export function SkeletonCards(): ReactElement[] {
  return TITLE_WIDTHS.map((width, index) => <SkeletonCard key={index} titleWidth={width} />);
}

export function SkeletonRows(): ReactElement {
  return (
    <RowGroup>
      {TITLE_WIDTHS.map((width, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBar width={36} height={36} />
          <Column gap="sm" isFlexible>
            <SkeletonBar width={width} height={14} />
            <SkeletonBar width="35%" />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

/** A card of labelled values. */
export function SkeletonValues(): ReactElement {
  return (
    <Card style={styles.values}>
      {LABEL_WIDTHS.map((width, index) => (
        <Row key={index} justify="space-between">
          <SkeletonBar width={width} height={14} />
          <SkeletonBar width="28%" height={14} />
        </Row>
      ))}
    </Card>
  );
}

export function SkeletonField({ textWidth = '45%' }: { textWidth?: DimensionValue }): ReactElement {
  return (
    <Card style={styles.field}>
      <SkeletonBar width={textWidth} height={14} />
    </Card>
  );
}

export function SkeletonFields(): ReactElement[] {
  return LABEL_WIDTHS.map((width, index) => <SkeletonField key={index} textWidth={width} />);
}

export function SkeletonChart(): ReactElement {
  return <View style={[styles.chart, { backgroundColor: useColors().surfaceVariant }]} />;
}

export function SkeletonMap(): ReactElement {
  return <View style={[styles.map, { backgroundColor: useColors().outlineVariant }]} />;
}

export function SkeletonTileRow(): ReactElement {
  return (
    <Row gap="md">
      <Column isFlexible>
        <SkeletonCard titleWidth="70%" />
      </Column>
      <Column isFlexible>
        <SkeletonCard titleWidth="70%" />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  values: { gap: spacing.lg },
  field: { minHeight: 52, justifyContent: 'center' },
  chart: { height: 148, marginTop: spacing.sm, borderRadius: radius.control },
  map: { height: '52%', borderRadius: radius.control },
});
