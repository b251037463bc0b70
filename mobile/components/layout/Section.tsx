import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Row';
import { spacing } from '../../styles/tokens';
import type { ButtonAction } from '../buttons/Button';
import { LinkButton } from '../buttons/LinkButton';
import { AppText } from '../text/AppText';

interface SectionProps {
  title: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, action }: SectionProps): ReactElement {
  return (
    <Row style={styles.header}>
      <AppText variant="label" color="onSurfaceVariant" role="heading" isFlexible>
        {title}
      </AppText>
      {action && <LinkButton {...action} />}
    </Row>
  );
}

export function Section({ children, ...header }: PropsWithChildren<SectionProps>): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeader {...header} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, zIndex: 1 },
});
