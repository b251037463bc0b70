import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalRegistration } from '../../context/ModalContext';
import { useServices } from '../../context/ServicesContext';
import { useColors } from '../../styles/theme';
import { radius, SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { IconButton } from '../buttons/IconButton';
import { Column, Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { useFeedback } from '../../context/FeedbackContext';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose(): void;
}

// The library's own backdrop, handle and background announce English labels to screen readers.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

export function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColors().outline }]} />;
}

export function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[style, styles.background, { backgroundColor: useColors().surface }]} />;
}

/** A modal bottom sheet that is open while it is mounted. It grows with its content and with the keyboard. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { backButton } = useServices();
  const { dismissSuccess } = useFeedback();

  useEffect(() => dismissSuccess(), [dismissSuccess]);
  useEffect(() => backButton.intercept(onClose), [backButton, onClose]);
  useModalRegistration();

  return (
    <Portal>
      <View role="dialog" aria-label={title} aria-modal style={StyleSheet.absoluteFill}>
        <BottomSheet
          enablePanDownToClose
          onClose={onClose}
          maxDynamicContentSize={windowHeight - insets.top - spacing.xxl}
          backdropComponent={Backdrop}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column
              style={[
                styles.content,
                { paddingBottom: Math.max(keyboardHeight, insets.bottom) + spacing.lg },
              ]}
            >
              <Row style={styles.header}>
                <Column gap="none" isFlexible>
                  <AppText variant="title" role="heading">
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText variant="caption" color="onSurfaceVariant">
                      {subtitle}
                    </AppText>
                  ) : null}
                </Column>
                <IconButton
                  icon="close"
                  color="onSurfaceVariant"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </Row>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radius.full,
  },
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  content: { paddingHorizontal: SCREEN_MARGIN },
  header: { marginTop: spacing.xs, marginRight: -spacing.md },
});
