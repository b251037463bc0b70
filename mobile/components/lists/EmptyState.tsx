import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { tones, type Tone } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Button, type ButtonAction } from '../buttons/Button';
import { Column } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

/** Below this window height a full-size illustration pushes the action under the floating button. */
const SHORT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function Illustration({ icon, tone = 'info' }: Pick<EmptyStateProps, 'icon' | 'tone'>): ReactElement {
  const colors = useColors();
  const foreground = tone === 'info' ? 'primary' : tones[tone].foreground;
  const size = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 96 : 148;
  return (
    <View style={[styles.illustration, { width: size, height: size }]}>
      <View style={[styles.outerCircle, { backgroundColor: colors[foreground] }]} />
      <View style={[styles.innerCircle, { backgroundColor: colors[foreground] }]} />
      <Icon name={icon} size={size * 0.35} color={foreground} />
    </View>
  );
}

/** Fills a screen that has nothing to list, and says what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <Illustration icon={icon} tone={tone} />
      <Column gap="sm">
        <AppText variant="figure" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </Column>
      <Column>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="tonal" {...secondaryAction} />}
      </Column>
    </ScrollView>
  );
}

export function NoResults({ onClear }: { onClear(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('common.noResults')}
      message={t('common.noResultsMessage')}
      secondaryAction={{ label: t('common.clearSearch'), onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.xxl,
  },
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  outerCircle: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.full,
    opacity: 0.06,
  },
  innerCircle: {
    position: 'absolute',
    width: '70%',
    height: '70%',
    borderRadius: radius.full,
    opacity: 0.12,
  },
});
