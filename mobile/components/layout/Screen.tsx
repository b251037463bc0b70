import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, TabHeader, type HeaderProps } from './ScreenHeader';
import { useRaisedMessages } from '../../hooks/core/useRaisedMessages';
import { useColors } from '../../styles/theme';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';

/** The footer rides on the keyboard, so scrolling content must keep the focused field above both. */
export const FooterHeightContext = createContext(0);

interface FrameProps extends PropsWithChildren {
  /** Fixed at the bottom: the screen's total and primary action. */
  footer?: ReactNode;
}

function Footer({
  onHeightChange,
  children,
}: PropsWithChildren<{ onHeightChange(height: number): void }>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const distanceFromBottom = tabBarHeight ?? insets.bottom;
  useRaisedMessages(useContext(FooterHeightContext));

  return (
    <KeyboardStickyView offset={{ opened: distanceFromBottom }}>
      <View style={{ backgroundColor: colors.surface, paddingBottom: bottomInset }}>
        <View
          onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
          style={[styles.footer, { borderColor: colors.outlineVariant }]}
        >
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

/** A screen without a standard header. It keeps its content and footer clear of the bottom safe area. */
export function ScreenFrame({ footer, children }: FrameProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <FooterHeightContext value={footer ? footerHeight : 0}>
      <View
        style={[
          styles.screen,
          { backgroundColor: colors.background, paddingBottom: footer || isTab ? 0 : insets.bottom },
        ]}
      >
        <View style={styles.screen}>{children}</View>
        {footer && <Footer onHeightChange={setFooterHeight}>{footer}</Footer>}
      </View>
    </FooterHeightContext>
  );
}

/** As a tab it has a large title and the sync badge; pushed onto the stack, a back button. */
export function Screen({ footer, children, ...header }: FrameProps & HeaderProps): ReactElement {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <ScreenFrame footer={footer}>
      {isTab ? <TabHeader {...header} /> : <ScreenHeader {...header} />}
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
