import { MAX_TIER_COUNT, type Offer } from '@carreta/domain/models/promotion';
import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { FieldMessage } from '../../../components/forms/FieldFrame';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { NumberField } from '../../../components/forms/TextField';
import { Column, Row } from '../../../components/layout/Row';
import { Section } from '../../../components/layout/Section';
import { EMPTY_TIER, type PromotionForm } from '../../../hooks/promotions/promotionForm';

const OFFER_KINDS: Offer['kind'][] = ['bonus', 'volume'];

/** Unlike a FieldRow, it stays on one line on a narrow screen, so that each tier reads as one row. */
function FieldPair({ children: [first, second] }: { children: [ReactElement, ReactElement] }): ReactElement {
  return (
    <Row align="flex-start">
      <Column isFlexible>{first}</Column>
      <Column isFlexible>{second}</Column>
    </Row>
  );
}

function BonusFields({ form: { control } }: { form: PromotionForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <NumberField
        control={control}
        name="offer.paidQuantity"
        label={t('promotions.form.paidQuantity')}
        inputMode="numeric"
      />
      <NumberField
        control={control}
        name="offer.freeQuantity"
        label={t('promotions.form.freeQuantity')}
        inputMode="numeric"
      />
    </FieldPair>
  );
}

function TierFields({ form: { control } }: { form: PromotionForm }): ReactElement {
  const { t } = useTranslation();
  const { fields: tiers, append, remove } = useFieldArray({ control, name: 'offer.tiers' });
  return (
    <>
      {tiers.map((tier, index) => (
        <FieldPair key={tier.id}>
          <NumberField
            control={control}
            name={`offer.tiers.${index}.minimumQuantity`}
            label={t('promotions.form.tierQuantity', { number: index + 1 })}
            inputMode="numeric"
          />
          <NumberField
            control={control}
            name={`offer.tiers.${index}.discountPercent`}
            label={t('promotions.form.tierPercent', { number: index + 1 })}
          />
        </FieldPair>
      ))}
      <Row>
        <Button
          variant="tonal"
          icon="plus"
          label={t('promotions.form.addTier')}
          isFlexible
          isDisabled={tiers.length >= MAX_TIER_COUNT}
          onPress={() => append(EMPTY_TIER)}
        />
        {tiers.length > 1 && (
          <IconButton
            icon="trash-can-outline"
            isTonal
            label={t('promotions.form.removeTier')}
            onPress={() => remove(tiers.length - 1)}
          />
        )}
      </Row>
    </>
  );
}

export function OfferSection({ form }: { form: PromotionForm }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'offer.kind' });
  return (
    <Section title={t('promotions.form.offer')}>
      <SegmentedControl
        label={t('promotions.form.offer')}
        options={OFFER_KINDS.map((value) => ({ value, label: t(`promotions.kinds.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'bonus' ? <BonusFields form={form} /> : <TierFields form={form} />}
      <FieldMessage hint={t(`promotions.detail.${field.value}Rule`)} />
    </Section>
  );
}
