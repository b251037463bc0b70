import { sumBy } from '@carreta/domain/utils/collections';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { SyncBadge } from '../../components/cards/SyncBadge';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { HeroHeader } from '../../components/layout/HeroHeader';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { RouteDay, StopSummary } from '../../services/queries/routeDayQueries';
import { spacing } from '../../styles/tokens';
import { TrackingBadge } from '../tracking/TrackingNotices';

const MIN_FIGURE_LENGTH = 8;

/** Figures share their row in proportion to their lengths, so that they shrink to the same size. */
function HeaderFigure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="none" accessible style={{ flex: Math.max(value.length, MIN_FIGURE_LENGTH) }}>
      <FittedText variant="figure" color="onHero">
        {value}
      </FittedText>
      <AppText variant="caption" color="onHero" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Column>
  );
}

function RunFigures({ day }: { day: RouteDay }): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const total = day.stops.length;
  const completed = day.stops.filter((stop) => stop.status !== 'pending').length;
  return (
    <>
      <ProgressBar label={t('routeRuns.stops')} progress={total === 0 ? 0 : completed / total} isOnHero />
      <Row gap="md">
        <HeaderFigure label={t('routeRuns.stops')} value={t('routeRuns.progress', { completed, total })} />
        <HeaderFigure label={t('routeRuns.sold')} value={formatShortMoney(day.soldCents)} />
        <HeaderFigure label={t('routeRuns.collected')} value={formatShortMoney(day.collectedCents)} />
      </Row>
    </>
  );
}

function PlanFigures({ stops }: { stops: readonly StopSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney, formatNumber } = useFormatters();
  return (
    <Row gap="md">
      <HeaderFigure label={t('routeRuns.stops')} value={formatNumber(stops.length)} />
      <HeaderFigure
        label={t('routeRuns.deliveries')}
        value={formatNumber(sumBy(stops, (stop) => stop.duePreorderCount))}
      />
      <HeaderFigure
        label={t('routeRuns.overdue')}
        value={formatShortMoney(sumBy(stops, (stop) => stop.overdueCents))}
      />
    </Row>
  );
}

/** day is undefined while it loads. Outside the tab bar the header has a back button. */
export function RouteHeader({ day }: { day?: RouteDay }): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { formatLongDate } = useFormatters();
  const navigation = useAppNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const fallbackTitle = day?.run ? t('routeRuns.withoutRoute') : t('navigation.menu.TodayRoute');
  return (
    <HeroHeader>
      <Row style={styles.titleRow}>
        {!isTab && (
          <View style={styles.backButton}>
            <IconButton
              icon="arrow-left"
              color="onHero"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          </View>
        )}
        <Column gap="none" isFlexible>
          <AppText variant="caption" color="onHero" numberOfLines={1}>
            {formatLongDate(day?.run?.businessDate ?? today)}
          </AppText>
          <AppText
            variant="headline"
            color="onHero"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.1}
          >
            {day?.route?.name ?? fallbackTitle}
          </AppText>
        </Column>
        <SyncBadge isOnHero />
      </Row>
      {day?.run && <RunFigures day={day} />}
      {day?.route && !day.run && <PlanFigures stops={day.stops} />}
      <TrackingBadge isOnHero />
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  titleRow: { paddingVertical: spacing.xs },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
