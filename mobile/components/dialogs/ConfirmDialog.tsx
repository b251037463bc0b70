import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useModalRegistration } from '../../context/ModalContext';
import type { PressHandler } from '../../hooks/core/usePressHandler';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Button } from '../buttons/Button';
import { Column } from '../layout/Row';
import { AppText } from '../text/AppText';

interface ConfirmDialogProps {
  /** Names the object. */
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: PressHandler;
  onCancel(): void;
}

/** Open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  useModalRegistration();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.dismiss')}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <Column gap="sm" role="alertdialog" aria-label={title}>
          <AppText variant="figure" role="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" style={styles.message}>
            {message}
          </AppText>
          <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
          <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onCancel} />
        </Column>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    margin: spacing.xxl,
    padding: spacing.xxl,
    paddingBottom: spacing.md,
    borderRadius: radius.sheet,
  },
  message: { marginBottom: spacing.md },
});
