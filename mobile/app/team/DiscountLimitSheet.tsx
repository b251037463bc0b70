import type { User } from '@carreta/domain/models/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/dialogs/Sheet';
import { NumberField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useSetDiscountLimit } from '../../hooks/team/useTeam';
import { percentInput } from '../../utils/formSchemas';

const formSchema = z.object({ percent: percentInput });

export function DiscountLimitSheet({ user, onClose }: { user: User; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const setDiscountLimit = useSetDiscountLimit();
  const { control, handleSubmit } = useZodForm(formSchema, {
    percent: useFormatters().formatInput(user.maxDiscountPercent),
  });

  const submitForm = handleSubmit(async ({ percent }) => {
    await setDiscountLimit(user, percent);
    onClose();
    showSuccess(t('team.discount.saved'));
  });

  return (
    <Sheet title={t('team.discount.title')} subtitle={user.name} onClose={onClose}>
      <NumberField
        control={control}
        name="percent"
        label={t('team.discount.field')}
        hint={t('team.discount.hint')}
        autoFocus
      />
      <Button label={t('team.discount.submit')} onPress={submitForm} />
    </Sheet>
  );
}
