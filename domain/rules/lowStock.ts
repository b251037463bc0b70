import type { Quantity } from '../models/primitives';

/** The quantity is company-wide. A minimumQuantity of 0 disables the alert. */
export function isLowStock({
  quantity,
  minimumQuantity,
}: {
  quantity: Quantity;
  minimumQuantity: Quantity;
}): boolean {
  return minimumQuantity > 0 && quantity <= minimumQuantity;
}
