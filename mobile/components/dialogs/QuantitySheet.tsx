import { QUANTITY_SCALE, quantitySchema, type Quantity } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import { convertQuantityToDecimal } from '@carreta/domain/rules/money';
import { splitIntoCases } from '@carreta/domain/rules/quantity';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Sheet } from './Sheet';
import { useZodForm } from '../../hooks/core/useZodForm';
import { createQuantityInput, defaultToZero, integerInput } from '../../utils/formSchemas';
import { Button } from '../buttons/Button';
import { FieldRow } from '../forms/FieldFrame';
import { NumberField } from '../forms/TextField';

type CountedProduct = Pick<Product, 'name' | 'unit' | 'caseSize'>;

interface QuantityValues {
  caseCount: string;
  looseQuantity: string;
}

interface QuantitySheetProps extends PropsWithChildren {
  product: CountedProduct;
  quantity: Quantity;
  subtitle?: string;
  /** The caller closes the sheet, so that it can first validate the fields that it passed as children. */
  onSubmit(quantity: Quantity): Promise<unknown> | void;
  onClose(): void;
}

function createQuantityFormSchema({
  unit,
  caseSize,
}: CountedProduct): z.ZodType<{ quantity: Quantity }, QuantityValues> {
  return z
    .object({
      caseCount: defaultToZero(integerInput),
      looseQuantity: defaultToZero(createQuantityInput(unit)),
    })
    .transform(({ caseCount, looseQuantity }) => ({
      quantity: caseCount * (caseSize ?? 0) * QUANTITY_SCALE + looseQuantity,
    }))
    .refine(({ quantity }) => quantitySchema.safeParse(quantity).success, {
      path: ['looseQuantity'],
      params: { code: 'too_large' },
    });
}

function buildDefaultValues({ caseSize }: CountedProduct, quantity: Quantity): QuantityValues {
  const { caseCount, looseQuantity } = caseSize
    ? splitIntoCases(quantity, caseSize)
    : { caseCount: 0, looseQuantity: quantity };
  return {
    caseCount: caseCount === 0 ? '' : String(caseCount),
    looseQuantity: looseQuantity === 0 ? '' : convertQuantityToDecimal(looseQuantity),
  };
}

/** Types a product's quantity: in cases and units where it has a case size, with decimals where it is weighed. */
export function QuantitySheet({
  product,
  quantity,
  subtitle,
  onSubmit,
  onClose,
  children,
}: QuantitySheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(
    createQuantityFormSchema(product),
    buildDefaultValues(product, quantity),
  );
  const submitForm = handleSubmit((values) => onSubmit(values.quantity));
  return (
    <Sheet title={product.name} subtitle={subtitle} onClose={onClose}>
      <FieldRow>
        {product.caseSize !== null && (
          <NumberField
            control={control}
            name="caseCount"
            label={t('common.quantity.cases', { caseSize: product.caseSize })}
            inputMode="numeric"
            placeholder="0"
            isFlexible
          />
        )}
        <NumberField
          control={control}
          name="looseQuantity"
          label={t(`common.units.${product.unit}`)}
          placeholder="0"
          autoFocus
          isFlexible
          onSubmitEditing={() => void submitForm()}
        />
      </FieldRow>
      {children}
      <Button label={t('common.done')} onPress={submitForm} />
    </Sheet>
  );
}
