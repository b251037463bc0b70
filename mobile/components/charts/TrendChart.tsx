import type { DailyValue } from '@carreta/domain/reports/dateRanges';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useColors } from '../../styles/theme';
import { fontFamilies, spacing } from '../../styles/tokens';
import { AppText } from '../text/AppText';

const CHART_HEIGHT = 148;

interface TrendChartProps {
  /** Shown above the chart until the user taps a day. */
  caption: string;
  days: readonly DailyValue[];
  formatValue(value: number): string;
  formatAxisValue(value: number): string;
}

/** A line over consecutive days. Tapping it shows the nearest day's value. */
export function TrendChart({ caption, days, formatValue, formatAxisValue }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { formatDate, formatLongDate } = useFormatters();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = days.find((day) => day.date === selectedDate);
  const lastIndex = days.length - 1;

  function formatAxisDate(index: number): string {
    const day = days[index];
    if (!day || ![0, Math.floor(lastIndex / 2), lastIndex].includes(index)) {
      return '';
    }
    return day.date === today ? t('reports.presets.today') : formatDate(day.date);
  }

  return (
    <View>
      <AppText
        variant="caption"
        color={selectedDay ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        aria-live="polite"
      >
        {selectedDay ? `${formatLongDate(selectedDay.date)} · ${formatValue(selectedDay.value)}` : caption}
      </AppText>
      <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <LineChart
            accessibilityLabel={caption}
            data={days.map(({ value }, index) => ({ index, value }))}
            xKey="index"
            series={[{ yKey: 'value', color: colors.primary, strokeWidth: 2.5 }]}
            width={width}
            height={CHART_HEIGHT}
            area
            areaFill={{ fromOpacity: 0.22, toOpacity: 0.04 }}
            showDots={false}
            showHorizontalGridLines
            legend={false}
            tooltip={false}
            selectedIndex={selectedDay ? days.indexOf(selectedDay) : lastIndex}
            activeDot={{ radius: 4.5, fill: colors.primary, stroke: colors.surface, strokeWidth: 1.5 }}
            interaction={{ mode: 'tap', onSelect: ({ index }) => setSelectedDate(days[index]?.date) }}
            labelStrategy="show"
            edgeLabelPolicy="shift"
            yDomain={{ includeZero: true, nice: true }}
            formatXLabel={(_, index) => formatAxisDate(index)}
            formatYLabel={formatAxisValue}
            theme={{
              background: colors.transparent,
              plotBackground: colors.transparent,
              grid: colors.outlineVariant,
              axis: colors.outlineVariant,
              text: colors.onSurface,
              mutedText: colors.onSurfaceVariant,
              typography: { fontFamily: fontFamilies.regular, axisLabelSize: 11 },
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the padding that the library draws around the plot.
  chart: { height: CHART_HEIGHT, marginHorizontal: -spacing.sm, marginBottom: -spacing.md },
});
