import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { FigureLine, type FigureLineProps } from './FigureLine';
import type { ColorName } from '../../styles/colors';
import { spacing } from '../../styles/tokens';
import { SegmentBar } from '../charts/SegmentBar';
import { Column, Row } from '../layout/Row';
import { Skeleton } from '../lists/Skeleton';
import { AppText } from '../text/AppText';
import { FittedText } from '../text/FittedText';
import { Icon } from '../text/Icon';

export interface SummarySegment extends FigureLineProps {
  size: number;
  color: ColorName;
}

interface SummaryCardProps extends PropsWithChildren {
  label: string;
  /** Undefined shows a dash, or a skeleton with isLoading. */
  value: string | undefined;
  isLoading?: boolean;
  valueColor?: ColorName;
  caption?: string;
  /** Drawn as one bar with a legend. */
  segments?: readonly SummarySegment[];
  onPress?(): void;
}

/** A screen's dominant figure, and the parts that make it up. */
export function SummaryCard(props: SummaryCardProps): ReactElement {
  const { label, value = '—', isLoading, valueColor, caption, segments = [], onPress, children } = props;
  return (
    <Card onPress={onPress}>
      <Row>
        <Column gap="none" isFlexible>
          <View accessible role="group" aria-label={`${label}: ${value}`}>
            <AppText variant="caption" color="onSurfaceVariant">
              {label}
            </AppText>
            {isLoading ? <Skeleton layout="figure" /> : <FittedText color={valueColor}>{value}</FittedText>}
          </View>
          {caption ? (
            <AppText variant="caption" color="onSurfaceVariant">
              {caption}
            </AppText>
          ) : null}
        </Column>
        {onPress && <Icon name="chevron-right" />}
      </Row>
      {segments.length > 0 && (
        <View style={styles.bar}>
          <SegmentBar height={14} segments={segments.map(({ size, color }) => ({ value: size, color }))} />
        </View>
      )}
      {segments.map((segment) => (
        <FigureLine key={segment.label} {...segment} />
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.xs },
});
