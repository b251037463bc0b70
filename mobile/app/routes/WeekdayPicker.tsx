import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WEEKDAYS } from './weekdays';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { tones } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { radius, TOUCH_TARGET_SIZE } from '../../styles/tokens';

/** value has the format of Route.weekdays. */
export function WeekdayPicker({
  value,
  onChange,
}: {
  value: string;
  onChange(weekdays: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row gap="xs">
      {WEEKDAYS.map((weekday) => {
        const isSelected = value.includes(weekday);
        const { foreground, background } = isSelected ? tones.selected : tones.neutral;
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={t(`routes.weekdays.${weekday}`)}
            aria-checked={isSelected}
            onPress={() =>
              onChange(isSelected ? value.replace(weekday, '') : [...value, weekday].sort().join(''))
            }
            style={[styles.weekday, { backgroundColor: colors[background] }]}
          >
            <AppText variant="label" color={foreground} maxFontSizeMultiplier={1.1}>
              {t(`routes.shortWeekdays.${weekday}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  weekday: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
