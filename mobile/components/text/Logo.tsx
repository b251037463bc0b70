import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';
import { WHEEL_SVG } from '../../assets/wheel';

export function Logo({ size }: { size: number }): ReactElement {
  return <SvgXml xml={WHEEL_SVG} width={size} height={size} />;
}
