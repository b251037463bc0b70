import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { lightColors } from '../../styles/colors';
import { useColors } from '../../styles/theme';

const TORN_EDGE = 'l6 -6 l6 6 '.repeat(8);
const ITEM_LINES = [
  { y: 44, width: 40 },
  { y: 54, width: 28 },
  { y: 64, width: 34 },
];

/** A receipt printer with a receipt coming out. The paper is white in dark mode too. */
export function PrinterIllustration(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={168} height={150} viewBox="0 0 168 150">
        <Rect x={4} y={82} width={160} height={66} rx={18} fill={colors.heroEnd} />
        <Rect x={24} y={98} width={120} height={10} rx={5} fill={colors.heroStart} />
        <Path d={`M36 103 V8 ${TORN_EDGE} V103 Z`} fill={lightColors.surface} stroke={lightColors.outline} />
        <Circle cx={84} cy={26} r={9} fill={colors.markOrange} />
        <Circle cx={84} cy={26} r={4} fill={colors.markYellow} />
        {ITEM_LINES.map(({ y, width }) => (
          <Path
            key={y}
            d={`M48 ${y} h${width} M106 ${y} h14`}
            stroke={lightColors.outline}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
        <Line x1={46} y1={75} x2={122} y2={75} stroke={lightColors.outline} strokeDasharray="3 3" />
        <Path
          d="M48 87 h20 M96 87 h24"
          stroke={lightColors.onSurface}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Rect x={24} y={124} width={36} height={8} rx={4} fill={colors.heroTrack} />
        <Circle cx={139} cy={128} r={5} fill={colors.markYellow} />
      </Svg>
    </View>
  );
}
