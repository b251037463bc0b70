import { z } from 'zod';
import type { ProductFields } from '../models/product';

export type TaxRate = Pick<ProductFields, 'taxPercent' | 'taxRateCode' | 'factoryTaxCode'>;

export const ivaRateIdSchema = z.enum([
  'general',
  'reduced4',
  'reduced2',
  'reduced1',
  'reducedHalf',
  'exempt',
  'zeroWithCredit',
  'zeroWithoutCredit',
  'factory',
]);
export type IvaRateId = z.infer<typeof ivaRateIdSchema>;

/** Costa Rica's IVA treatments of a product, with Hacienda's codes. */
export const IVA_RATES: Record<IvaRateId, TaxRate> = {
  general: { taxPercent: '13', taxRateCode: '08', factoryTaxCode: null },
  reduced4: { taxPercent: '4', taxRateCode: '04', factoryTaxCode: null },
  reduced2: { taxPercent: '2', taxRateCode: '03', factoryTaxCode: null },
  reduced1: { taxPercent: '1', taxRateCode: '02', factoryTaxCode: null },
  reducedHalf: { taxPercent: '0.5', taxRateCode: '09', factoryTaxCode: null },
  exempt: { taxPercent: '0', taxRateCode: '10', factoryTaxCode: null },
  zeroWithCredit: { taxPercent: '0', taxRateCode: '01', factoryTaxCode: null },
  zeroWithoutCredit: { taxPercent: '0', taxRateCode: '11', factoryTaxCode: null },
  factory: { taxPercent: '0', taxRateCode: '10', factoryTaxCode: '02' },
};

/** Matches by code, then by percentage. A percentage that IVA does not have yields the general rate. */
export function getIvaRateId({ taxPercent, taxRateCode, factoryTaxCode }: TaxRate): IvaRateId {
  const ids = ivaRateIdSchema.options;
  const idByCode = ids.find(
    (id) => IVA_RATES[id].taxRateCode === taxRateCode && IVA_RATES[id].factoryTaxCode === factoryTaxCode,
  );
  return idByCode ?? ids.find((id) => Number(IVA_RATES[id].taxPercent) === Number(taxPercent)) ?? 'general';
}
