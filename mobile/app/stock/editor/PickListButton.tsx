import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { Sheet } from '../../../components/dialogs/Sheet';
import { DocumentActions } from '../../../components/printing/DocumentActions';
import { createPickListSource } from '../../../hooks/stock/useLoadSuggestion';
import type { PickList } from '../../../services/printing/describePickList';

export function PickListButton(pickList: PickList): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="printer-outline"
        label={t('suggestions.load.pickList')}
        isDisabled={pickList.lines.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('suggestions.load.pickList')}
          subtitle={t('suggestions.load.pickListHint')}
          onClose={() => setIsOpen(false)}
        >
          <DocumentActions {...createPickListSource(pickList)} />
        </Sheet>
      )}
    </>
  );
}
