import { noteSchema } from '@carreta/domain/models/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Sheet } from './Sheet';
import { useZodForm } from '../../hooks/core/useZodForm';
import { Button } from '../buttons/Button';
import { TextField } from '../forms/TextField';
import { AppText } from '../text/AppText';

const reasonFormSchema = z.object({ reason: noteSchema });

interface ReasonSheetProps {
  /** Names the object. */
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  onConfirm(reason: string): Promise<void>;
  onClose(): void;
}

/** Confirms a destructive action that needs a reason. */
export function ReasonSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(reasonFormSchema, { reason: '' });
  const submitForm = handleSubmit(async ({ reason }) => {
    await onConfirm(reason);
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      <TextField control={control} name="reason" label={t('common.fields.reason')} />
      <Button variant="danger" label={confirmLabel} onPress={submitForm} />
    </Sheet>
  );
}
