import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  SkeletonBar,
  SkeletonCard,
  SkeletonCards,
  SkeletonChart,
  SkeletonField,
  SkeletonFields,
  SkeletonMap,
  SkeletonRows,
  SkeletonTileRow,
  SkeletonValues,
} from './SkeletonParts';
import { SCREEN_MARGIN, spacing, textVariants } from '../../styles/tokens';
import { Card } from '../cards/Card';
import { Column } from '../layout/Row';

function SkeletonDashboard(): ReactElement {
  return (
    <Column style={styles.belowHero}>
      <SkeletonTileRow />
      <SkeletonTileRow />
      <Card>
        <SkeletonChart />
      </Card>
    </Column>
  );
}

function SkeletonRoute(): ReactElement {
  return (
    <Column style={styles.belowHero}>
      <SkeletonCard />
      <SkeletonRows />
    </Column>
  );
}

function SkeletonResultHeading(): ReactElement {
  return (
    <Column align="center">
      <SkeletonBar width={64} height={64} />
      <SkeletonBar width="65%" height={16} />
      <SkeletonBar width="50%" height={32} />
    </Column>
  );
}

function SkeletonFigure(): ReactElement {
  return (
    <Column justify="center" style={styles.figure}>
      <SkeletonBar width="60%" height={24} />
    </Column>
  );
}

/** The parts of each layout, from top to bottom. */
const LAYOUT_PARTS = {
  rows: [SkeletonRows],
  cards: [SkeletonCards],
  detail: [SkeletonCard, SkeletonRows],
  searchRows: [SkeletonField, SkeletonRows],
  searchCards: [SkeletonField, SkeletonCards],
  searchDetail: [SkeletonField, SkeletonCard, SkeletonRows],
  document: [SkeletonCard, SkeletonValues, SkeletonValues],
  result: [SkeletonResultHeading, SkeletonValues],
  form: [SkeletonFields],
  longForm: [SkeletonFields, SkeletonFields],
  amountForm: [SkeletonCard, SkeletonFields],
  map: [SkeletonMap, SkeletonRows],
  dashboard: [SkeletonDashboard],
  route: [SkeletonRoute],
  chart: [SkeletonChart],
  figure: [SkeletonFigure],
} satisfies Record<string, ComponentType[]>;

export type SkeletonLayout = keyof typeof LAYOUT_PARTS;

/** The "chart" and "figure" layouts go inside a card. The others fill a screen. */
export function Skeleton({ layout }: { layout: SkeletonLayout }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={layout !== 'chart' && layout !== 'figure' && styles.skeleton}
    >
      {LAYOUT_PARTS[layout].map((Part, index) => (
        <Part key={index} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    overflow: 'hidden',
  },
  figure: { height: textVariants.display.lineHeight },
  belowHero: { paddingTop: spacing.sm },
});
