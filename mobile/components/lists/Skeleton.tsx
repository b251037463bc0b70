import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { RowGroup } from './RowGroup';
import { useColors } from '../../styles/theme';
import { radius, SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { Card } from '../cards/Card';
import { Column, Row } from '../layout/Row';

export type SkeletonLayout = 'rows' | 'cards' | 'detail';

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

export function Skeleton({ layout }: { layout: SkeletonLayout }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {layout === 'detail' && <SkeletonCard titleWidth="60%" />}
      {layout === 'cards' ? (
        TITLE_WIDTHS.map((width, index) => <SkeletonCard key={index} titleWidth={width} />)
      ) : (
        <SkeletonRows />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, overflow: 'hidden' },
  card: { gap: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
