import { pickChangedFields } from '@carreta/domain/commands/fieldChanges';
import { isSameOffer } from '@carreta/domain/rules/promotions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferSection } from './form/OfferSection';
import { PeriodSection } from './form/PeriodSection';
import { TargetSection } from './form/TargetSection';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { QueryScreen } from '../../components/layout/QueryView';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useZodForm } from '../../hooks/core/useZodForm';
import {
  buildPromotionValues,
  promotionFormSchema,
  type PromotionOutput,
} from '../../hooks/promotions/promotionForm';
import {
  useCreatePromotion,
  useOptionalPromotion,
  useUpdatePromotion,
} from '../../hooks/promotions/usePromotions';
import type { PromotionWithTarget } from '../../services/queries/promotionQueries';
import type { ScreenProps } from '../navigation/types';

function PromotionEditor({ promotion }: { promotion: PromotionWithTarget | null }): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { showSuccess } = useFeedback();
  const navigation = useAppNavigation();
  const createPromotion = useCreatePromotion();
  const updatePromotion = useUpdatePromotion();
  const [original] = useState(promotion);
  const form = useZodForm(promotionFormSchema, buildPromotionValues(original, today, useFormatters()));

  async function savePromotion(fields: PromotionOutput): Promise<void> {
    if (original) {
      // pickChangedFields compares by identity.
      const offer = isSameOffer(original.offer, fields.offer) ? original.offer : fields.offer;
      await updatePromotion(original.id, pickChangedFields(original, { ...fields, offer }));
    } else {
      await createPromotion({ ...fields, archivedAt: null });
    }
    navigation.goBack();
    showSuccess(t('promotions.form.saved'));
  }

  return (
    <FormScreen
      title={original ? t('promotions.form.editTitle') : t('promotions.form.newTitle')}
      form={form}
      submitLabel={t('promotions.form.submit')}
      onSubmit={savePromotion}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('common.fields.name')}
        hint={t('promotions.form.nameHint')}
      />
      <TargetSection form={form} original={original} />
      <OfferSection form={form} />
      <PeriodSection form={form} />
    </FormScreen>
  );
}

export function PromotionFormScreen({ route }: ScreenProps<'PromotionForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('sync.subjects.promotion')}
      query={useOptionalPromotion(route.params.promotionId)}
      skeleton="longForm"
    >
      {(promotion) => <PromotionEditor promotion={promotion} />}
    </QueryScreen>
  );
}
