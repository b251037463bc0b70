import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ButtonAction } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { useColors } from '../../styles/theme';
import { radius } from '../../styles/tokens';

export function MapButton(action: Required<ButtonAction>): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <IconButton {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.full, borderWidth: 1 },
});
