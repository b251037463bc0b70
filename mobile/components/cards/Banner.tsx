import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import type { PressHandler } from '../../hooks/core/usePressHandler';
import { tones, type Tone } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { Column, Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** A figure at the right, such as the change to give. */
  value?: string;
  onPress?: PressHandler;
}

/** A tinted card for a notice or a summary figure. */
export function Banner({ title, message, tone = 'info', icon, value, onPress }: BannerProps): ReactElement {
  const { foreground, background } = tones[tone];
  const banner = (
    <Row
      gap="md"
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: useColors()[background] }]}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <Column gap="none" isFlexible>
        <AppText variant="bodyStrong" color={foreground}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        ) : null}
      </Column>
      {value ? (
        <AppText variant="figure" color={foreground} isNumeric>
          {value}
        </AppText>
      ) : null}
      {onPress && <Icon name="chevron-right" color={foreground} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{banner}</Touchable> : banner;
}

/** Heads a form that needs the server, so that the user knows before filling it in. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('errors.load.offline.title')}
      message={t('errors.load.offline.message')}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 14, borderRadius: radius.control },
});
