import type { ReceiptLine } from '@carreta/domain/commands/stock/receiveStock';
import type { Quantity } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { QuantitySheet } from '../../../components/dialogs/QuantitySheet';
import { MoneyField } from '../../../components/forms/TextField';
import { useFormatters } from '../../../hooks/core/useFormatters';
import { useZodForm } from '../../../hooks/core/useZodForm';
import { unitAmountInput } from '../../../utils/formSchemas';

const costFormSchema = z.object({ unitCost: unitAmountInput });

interface ReceiptLineSheetProps {
  product: Product;
  line: ReceiptLine;
  onSubmit(line: ReceiptLine): void;
  onClose(): void;
}

/** Edits the quantity and unit cost of one received product. Closes itself after a valid entry. */
export function ReceiptLineSheet({ product, line, onSubmit, onClose }: ReceiptLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput } = useFormatters();
  const { control, handleSubmit } = useZodForm(costFormSchema, { unitCost: formatInput(line.unitCost) });

  function submitLine(quantity: Quantity): Promise<void> {
    return handleSubmit(({ unitCost }) => {
      onSubmit({ productId: product.id, quantity, unitCost });
      onClose();
    })();
  }

  return (
    <QuantitySheet product={product} quantity={line.quantity} onSubmit={submitLine} onClose={onClose}>
      <MoneyField
        control={control}
        name="unitCost"
        label={t('catalog.fields.unitCost')}
        hint={t('stock.receipt.costHint')}
      />
    </QuantitySheet>
  );
}
