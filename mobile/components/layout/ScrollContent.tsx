import type { PropsWithChildren, ReactElement } from 'react';
import { RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardScrollView } from './KeyboardScrollView';
import { Column } from './Row';
import { useSyncRefresh } from '../../hooks/sync/useSyncStatus';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';

interface ScrollContentProps extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  /** Adds the margin that a standard header already includes. */
  isBelowHero?: boolean;
}

/** A screen's scrolling body. It spaces its children and keeps the focused field above the keyboard. */
export function ScrollContent({ children, isBelowHero, refreshControl }: ScrollContentProps): ReactElement {
  return (
    <KeyboardScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
      <Column style={[styles.content, isBelowHero && styles.belowHero]}>{children}</Column>
    </KeyboardScrollView>
  );
}

/** ScrollContent that syncs when it is pulled down. */
export function RefreshableContent(props: ScrollContentProps): ReactElement {
  return <ScrollContent refreshControl={<RefreshControl {...useSyncRefresh()} />} {...props} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  belowHero: { paddingTop: spacing.md },
});
