import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../../styles/theme';

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().outlineVariant }} />;
}
