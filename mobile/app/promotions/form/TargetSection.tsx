import type { Product } from '@carreta/domain/models/product';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { ProductSearchSheet } from './ProductSearchSheet';
import { Touchable } from '../../../components/buttons/Touchable';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { SelectField } from '../../../components/forms/Select';
import { Section } from '../../../components/layout/Section';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useNamedRowOptions } from '../../../hooks/core/useNamedRows';
import { useOptionalRow } from '../../../hooks/core/useOptionalRow';
import type { PromotionForm } from '../../../hooks/promotions/promotionForm';
import type { PromotionWithTarget } from '../../../services/queries/promotionQueries';

type TargetType = PromotionWithTarget['targetType'];

const TARGET_TYPES: TargetType[] = ['product', 'category'];

function ProductField({ form }: { form: PromotionForm }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'targetId' });
  const product = useOptionalRow('products', field.value || undefined).data;
  const [isSearching, setIsSearching] = useState(false);
  const label = t('promotions.targetTypes.product');
  const text = product?.name ?? t('common.choose');

  function openSearch(): void {
    Keyboard.dismiss();
    setIsSearching(true);
  }

  function selectProduct({ id }: Product): void {
    field.onChange(id);
    setIsSearching(false);
  }

  return (
    <>
      <FieldFrame
        label={label}
        error={fieldState.error?.message}
        trailing={<Icon name="magnify" />}
        overlay={
          <Touchable aria-label={`${label}: ${text}`} onPress={openSearch} style={StyleSheet.absoluteFill} />
        }
      >
        <AppText color={product ? 'onSurface' : 'onSurfaceVariant'} numberOfLines={1} aria-hidden>
          {text}
        </AppText>
      </FieldFrame>
      {isSearching && <ProductSearchSheet onSelect={selectProduct} onClose={() => setIsSearching(false)} />}
    </>
  );
}

export function TargetSection({
  form,
  original,
}: {
  form: PromotionForm;
  original: PromotionWithTarget | null;
}): ReactElement {
  const { t } = useTranslation();
  const categoryOptions = useNamedRowOptions('categories');
  const [targetType, setTargetType] = useState(original?.targetType ?? 'product');

  function changeTargetType(newType: TargetType): void {
    if (newType !== targetType) {
      setTargetType(newType);
      form.setValue('targetId', original?.targetType === newType ? original.targetId : '', {
        shouldDirty: true,
      });
    }
  }

  return (
    <Section title={t('promotions.form.target')}>
      <SegmentedControl
        label={t('promotions.form.target')}
        options={TARGET_TYPES.map((value) => ({ value, label: t(`promotions.targetTypes.${value}`) }))}
        value={targetType}
        onChange={changeTargetType}
      />
      {targetType === 'product' ? (
        <ProductField form={form} />
      ) : (
        <SelectField
          control={form.control}
          name="targetId"
          label={t('promotions.targetTypes.category')}
          options={categoryOptions}
        />
      )}
    </Section>
  );
}
