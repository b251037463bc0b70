import Big from 'big.js';
import { roundDecimal } from './money';
import type { PaymentMethod, Tender } from '../models/payment';
import { createFailure, createSuccess, type Result } from '../models/result';

export interface TenderInput {
  method: PaymentMethod;
  amountCents: number;
  reference?: string | null;
  /** The cash that the customer handed over. Without it, no change is due. */
  tenderedCents?: number | null;
}

export interface InsufficientTenderError {
  code: 'insufficient_tender';
  cashDueCents: number;
}

export function roundCash(amountCents: number, cashRoundingCents: number): number {
  return roundDecimal(new Big(amountCents).div(cashRoundingCents), 0).toNumber() * cashRoundingCents;
}

export function buildTender(
  input: TenderInput,
  cashRoundingCents: number,
): Result<Tender, InsufficientTenderError> {
  const tender = { method: input.method, amountCents: input.amountCents, reference: input.reference ?? null };
  if (input.method !== 'cash') {
    return createSuccess({ ...tender, roundingCents: 0, changeCents: 0 });
  }
  const cashDueCents = roundCash(input.amountCents, cashRoundingCents);
  const changeCents = (input.tenderedCents ?? cashDueCents) - cashDueCents;
  if (changeCents < 0) {
    return createFailure({ code: 'insufficient_tender', cashDueCents });
  }
  return createSuccess({ ...tender, roundingCents: cashDueCents - input.amountCents, changeCents });
}

/** Up to three round amounts above cashDueCents that a customer is likely to hand over. */
export function suggestTenderedAmounts(cashDueCents: number): number[] {
  const magnitudeCents = Math.max(10_00, 10 ** (String(cashDueCents).length - 1));
  const stepsCents = [
    magnitudeCents / 10,
    magnitudeCents / 2,
    magnitudeCents,
    magnitudeCents * 5,
    magnitudeCents * 10,
  ];
  const amountsCents = stepsCents.map((stepCents) => Math.ceil(cashDueCents / stepCents) * stepCents);
  return [...new Set(amountsCents)].filter((amountCents) => amountCents > cashDueCents).slice(0, 3);
}
