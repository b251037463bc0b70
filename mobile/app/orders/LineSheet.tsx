import type { Quantity } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import { checkLineDiscount, listProductPromotions } from '@carreta/domain/rules/orderPricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { QuantitySheet } from '../../components/dialogs/QuantitySheet';
import { NumberField } from '../../components/forms/TextField';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useZodForm } from '../../hooks/core/useZodForm';
import type { DraftStore } from '../../hooks/orders/useDraftStore';
import { useProductCaption } from '../../hooks/orders/useProductCaption';
import { useSalesErrorText } from '../../hooks/salesDocuments/useSalesErrorText';
import type { OrderEditorData } from '../../services/queries/orderEditorQueries';
import { defaultToZero, percentInput } from '../../utils/formSchemas';

const discountFormSchema = z.object({ discountPercent: defaultToZero(percentInput) });

interface LineSheetProps {
  store: DraftStore;
  data: OrderEditorData;
  product: Product;
  onClose(): void;
}

/** Types a line's quantity and discount. */
export function LineSheet({ store, data, product, onClose }: LineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { user, isAdmin } = useProfile();
  const { formatInput, formatPercent } = useFormatters();
  const describeError = useSalesErrorText();
  const line = store.findLine(product.id);
  const form = useZodForm(discountFormSchema, {
    discountPercent: line && line.discountPercent !== '0' ? formatInput(line.discountPercent) : '',
  });
  const hasTiers = listProductPromotions(data.pricing, product).some(({ offer }) => offer.kind === 'volume');
  const discountHints = [
    !isAdmin && t('orders.editor.discountHint', { percent: formatPercent(user.maxDiscountPercent) }),
    hasTiers && t('promotions.addedToTier'),
  ];

  function saveLine(quantity: Quantity, discountPercent: string): void {
    const error = checkLineDiscount(data.pricing, user, { productId: product.id, discountPercent });
    if (error) {
      form.setError('discountPercent', { message: describeError(error) }, { shouldFocus: true });
      return;
    }
    store.updateLine(product, { quantity, discountPercent });
    onClose();
  }

  return (
    <QuantitySheet
      product={product}
      subtitle={useProductCaption(data, product)}
      quantity={line?.quantity ?? 0}
      onSubmit={(quantity) =>
        form.handleSubmit(({ discountPercent }) => saveLine(quantity, discountPercent))()
      }
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="discountPercent"
        label={t('orders.editor.discount')}
        placeholder="0"
        hint={discountHints.filter(Boolean).join(' · ')}
      />
    </QuantitySheet>
  );
}
