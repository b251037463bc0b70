import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from './Button';
import { IconButton } from './IconButton';
import { Sheet } from '../dialogs/Sheet';
import { ListRow } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';

/** A header's overflow button, which lists the screen's less common actions in a sheet. */
export function MenuButton({ actions }: { actions: readonly Required<ButtonAction>[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-vertical" label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('common.moreActions')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {actions.map(({ label, icon, onPress }) => (
              <ListRow
                key={label}
                icon={icon}
                title={label}
                onPress={() => {
                  setIsOpen(false);
                  return onPress();
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
