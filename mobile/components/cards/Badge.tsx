import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { tones, type Tone } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

const HERO_COLORS = { foreground: 'onHero', background: 'heroShade' } as const;

export interface BadgeProps {
  label: string;
  tone: Tone | 'hero';
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { foreground, background } = tone === 'hero' ? HERO_COLORS : tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="smallStrong" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.full },
});
