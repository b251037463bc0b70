import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { RowGroup } from './RowGroup';
import { useColors } from '../../styles/theme';
import { radius, SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { Card } from '../cards/Card';
import { Column, Row } from '../layout/Row';

export type SkeletonLayout = 'rows' | 'cards' | 'detail' | 'tiles' | 'chart';

const TITLE_WIDTHS: DimensionValue[] = ['70%', '55%', '80%', '60%', '72%'];

function Bar({ width, height = 12 }: { width: DimensionValue; height?: number }): ReactElement {
  return (
    <View style={{ width, height, borderRadius: radius.full, backgroundColor: useColors().surfaceVariant }} />
  );
}

function SkeletonCard({ titleWidth }: { titleWidth: DimensionValue }): ReactElement {
  return (
    <Card style={styles.card}>
      <Bar width={titleWidth} height={20} />
      <Bar width="45%" />
      <Bar width="30%" />
    </Card>
  );
}

function SkeletonRows(): ReactElement {
  return (
    <RowGroup>
      {TITLE_WIDTHS.map((width, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Bar width={36} height={36} />
          <Column gap="sm" isFlexible>
            <Bar width={width} height={14} />
            <Bar width="35%" />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

function SkeletonChart(): ReactElement {
  return <View style={[styles.chart, { backgroundColor: useColors().surfaceVariant }]} />;
}

function SkeletonTileRow(): ReactElement {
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

function SkeletonContent({ layout }: { layout: SkeletonLayout }): ReactNode {
  switch (layout) {
    case 'rows':
      return <SkeletonRows />;
    case 'cards':
      return TITLE_WIDTHS.map((width, index) => <SkeletonCard key={index} titleWidth={width} />);
    case 'detail':
      return (
        <>
          <SkeletonCard titleWidth="60%" />
          <SkeletonRows />
        </>
      );
    case 'tiles':
      return (
        <Column style={styles.tiles}>
          <SkeletonTileRow />
          <SkeletonTileRow />
          <Card>
            <SkeletonChart />
          </Card>
        </Column>
      );
    case 'chart':
      return <SkeletonChart />;
  }
}

/** The "chart" layout goes inside a card. The others fill a screen. */
export function Skeleton({ layout }: { layout: SkeletonLayout }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={layout !== 'chart' && styles.skeleton}
    >
      <SkeletonContent layout={layout} />
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, overflow: 'hidden' },
  tiles: { paddingTop: spacing.sm },
  chart: { height: 148, marginTop: spacing.sm, borderRadius: radius.control },
  card: { gap: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
