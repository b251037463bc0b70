import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ButtonAction } from './Button';
import { spacing } from '../../styles/tokens';
import { Card } from '../cards/Card';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

/** One of up to four equal secondary actions in a Row. */
export function ActionTile({ icon, label, onPress }: Required<ButtonAction>): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon name={icon} color="primary" />
      <AppText variant="smallStrong" align="center" numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
});
