import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { useRaisedMessages } from '../../hooks/core/useRaisedMessages';
import { useColors } from '../../styles/theme';
import { SCREEN_MARGIN } from '../../styles/tokens';
import { Icon } from '../text/Icon';

const BUTTON_SIZE = 56;

/** The floating button of a list. VirtualList leaves room for it below the last item. */
export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const colors = useColors();
  useRaisedMessages(SCREEN_MARGIN + BUTTON_SIZE);
  return (
    <FAB
      icon={() => <Icon name="plus" color="onPrimary" />}
      animated={false}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SCREEN_MARGIN, bottom: SCREEN_MARGIN },
});
