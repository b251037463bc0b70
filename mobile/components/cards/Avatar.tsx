import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

interface AvatarProps {
  icon?: IconName;
  /** Shown when there is no icon: initials or a number. */
  text?: string;
  tone?: Tone;
  size?: number;
}

export function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).map((word) => [...word][0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ icon, text, tone = 'info', size = 36 }: AvatarProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: useColors()[background] }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
      ) : (
        <AppText variant={size > 44 ? 'title' : 'label'} color={foreground} allowFontScaling={false}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
