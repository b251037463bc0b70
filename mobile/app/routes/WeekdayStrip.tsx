import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatWeekdays, WEEKDAYS } from './weekdays';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

/** The week with a route's days marked. weekdays has the format of Route.weekdays. */
export function WeekdayStrip({ weekdays }: { weekdays: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row gap="xs" accessible role="img" aria-label={formatWeekdays(t, weekdays)}>
      {WEEKDAYS.map((weekday) => {
        const isRouteDay = weekdays.includes(weekday);
        return (
          <View
            key={weekday}
            style={[styles.weekday, isRouteDay && { backgroundColor: colors.primaryContainer }]}
          >
            <AppText
              variant={isRouteDay ? 'smallStrong' : 'small'}
              color={isRouteDay ? 'onPrimaryContainer' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={1.1}
            >
              {t(`routes.shortWeekdays.${weekday}`)}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radius.full },
});
