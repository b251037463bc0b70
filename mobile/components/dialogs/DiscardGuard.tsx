import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  /** While it is true the screen is closing itself after a save, which needs no question. */
  isSavingRef: RefObject<boolean>;
}

/** Asks before the back button or gesture discards what the user has typed. */
export function DiscardGuard({ hasUnsavedInput, isSavingRef }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isSavingRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
