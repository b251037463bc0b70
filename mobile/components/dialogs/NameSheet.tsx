import { nameSchema } from '@carreta/domain/models/primitives';
import { normalizeSearchText } from '@carreta/domain/utils/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Sheet } from './Sheet';
import { usePressHandler } from '../../hooks/core/usePressHandler';
import { useZodForm } from '../../hooks/core/useZodForm';
import { Button } from '../buttons/Button';
import { TextField } from '../forms/TextField';
import { Row } from '../layout/Row';

interface NameSheetProps {
  title: string;
  currentName?: string;
  /** The new name must differ from theirs, ignoring case and accents. */
  existingItems: readonly { name: string }[];
  submitLabel: string;
  /** A button beside the field. */
  accessory?: ReactNode;
  onSubmit(name: string): Promise<unknown>;
  onClose(): void;
}

/** Creates or renames an item that has only a name. Closes itself after saving. */
export function NameSheet(props: NameSheetProps): ReactElement {
  const { title, currentName = '', existingItems, submitLabel, accessory, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const usedNames = existingItems
    .filter((item) => item.name !== currentName)
    .map((item) => normalizeSearchText(item.name));
  const schema = z.object({
    name: nameSchema.refine((name) => !usedNames.includes(normalizeSearchText(name)), {
      params: { code: 'duplicate_name' },
    }),
  });
  const { control, handleSubmit } = useZodForm(schema, { name: currentName });
  const { isBusy, handlePress } = usePressHandler(
    handleSubmit(async ({ name }) => {
      await onSubmit(name);
      onClose();
    }),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <Row>
        <TextField
          control={control}
          name="name"
          label={t('common.fields.name')}
          autoFocus={currentName === ''}
          isFlexible
          onSubmitEditing={handlePress}
        />
        {accessory}
      </Row>
      <Button label={submitLabel} isLoading={isBusy} onPress={handlePress} />
    </Sheet>
  );
}
