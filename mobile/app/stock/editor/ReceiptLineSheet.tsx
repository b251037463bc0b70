import type { ReceiptLine } from '@carreta/domain/commands/stock/receiveStock';
import type { Quantity } from '@carreta/domain/models/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { QuantitySheet } from '../../../components/dialogs/QuantitySheet';
import { MoneyField } from '../../../components/forms/TextField';
import { useFormatters } from '../../../hooks/core/useFormatters';
import { useZodForm } from '../../../hooks/core/useZodForm';
import type { StockedProduct } from '../../../services/queries/stockQueries';
import { unitAmountInput } from '../../../utils/formSchemas';
import { roundToCents } from '@carreta/domain/rules/money';

const costFormSchema = z.object({ unitCost: unitAmountInput });

interface ReceiptLineSheetProps {
  product: StockedProduct;
  /** Undefined for a product that is not on the receipt yet. */
  line: ReceiptLine | undefined;
  onSubmit(line: ReceiptLine): void;
  onClose(): void;
}

/** Edits the quantity and unit cost of one received product. Closes itself after a valid entry. */
export function ReceiptLineSheet({ product, line, onSubmit, onClose }: ReceiptLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput, formatCentsInput } = useFormatters();
  const averageCostCents = roundToCents(product.unitCost);
  // A prefilled 0 would pass unnoticed and report the whole price as margin.
  const suggestedCost = averageCostCents === 0 ? '' : formatCentsInput(averageCostCents);
  const { control, handleSubmit } = useZodForm(costFormSchema, {
    unitCost: line ? formatInput(line.unitCost) : suggestedCost,
  });

  function submitLine(quantity: Quantity): Promise<void> {
    return handleSubmit(({ unitCost }) => {
      onSubmit({ productId: product.id, quantity, unitCost });
      onClose();
    })();
  }

  return (
    <QuantitySheet product={product} quantity={line?.quantity ?? 0} onSubmit={submitLine} onClose={onClose}>
      <MoneyField
        control={control}
        name="unitCost"
        label={t('catalog.fields.unitCost')}
        hint={t('stock.receipt.costHint')}
      />
    </QuantitySheet>
  );
}
