import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';
import { useFeedback } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { IconButton } from '../buttons/IconButton';

interface ArchiveButtonProps {
  item: { name: string; archivedAt: string | null };
  /** What archiving means for this kind of item. */
  consequence: string;
  onChange(changes: { archivedAt: string | null }): Promise<unknown>;
}

/** A header button that archives an item after confirmation, or restores an archived one. */
export function ArchiveButton({
  item: { name, archivedAt },
  consequence,
  onChange,
}: ArchiveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { runtime } = useServices();
  const { showSuccess } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);

  async function archiveItem(): Promise<void> {
    await onChange({ archivedAt: runtime.getTime().toISOString() });
    setIsConfirming(false);
    showSuccess(t('common.archive.archived', { name }));
  }

  async function restoreItem(): Promise<void> {
    await onChange({ archivedAt: null });
    showSuccess(t('common.archive.restored', { name }));
  }

  if (archivedAt !== null) {
    return (
      <IconButton icon="archive-arrow-up-outline" label={t('common.archive.restore')} onPress={restoreItem} />
    );
  }
  return (
    <>
      <IconButton
        icon="archive-outline"
        label={t('common.archive.archive')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('common.archive.title', { name })}
          message={consequence}
          confirmLabel={t('common.archive.archive')}
          isDestructive
          onConfirm={archiveItem}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
