import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from './Row';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { IconButton } from '../buttons/IconButton';
import { SyncBadge } from '../cards/SyncBadge';
import { AppText } from '../text/AppText';

export interface HeaderProps {
  title: string;
  subtitle?: string | null;
  actions?: ReactNode;
}

function Heading({
  title,
  subtitle,
  actions,
  variant,
}: HeaderProps & { variant: 'title' | 'headline' }): ReactElement {
  return (
    <Column gap="none" isFlexible style={!actions && styles.heading}>
      <AppText variant={variant} role="heading" numberOfLines={variant === 'title' && !subtitle ? 2 : 1}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {subtitle}
        </AppText>
      ) : null}
    </Column>
  );
}

export function ScreenHeader({ title, subtitle, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="none" style={[styles.header, { marginTop: useSafeAreaInsets().top }]}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Heading variant="title" title={title} subtitle={subtitle} actions={actions} />
      {actions}
    </Row>
  );
}

export function TabHeader({ title, subtitle, actions }: HeaderProps): ReactElement {
  return (
    <Row gap="none" style={[styles.header, styles.tabHeader, { marginTop: useSafeAreaInsets().top }]}>
      <Heading variant="headline" title={title} subtitle={subtitle} />
      {actions}
      <SyncBadge />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, padding: spacing.xs },
  heading: { paddingRight: spacing.sm },
  tabHeader: { paddingHorizontal: SCREEN_MARGIN },
});
