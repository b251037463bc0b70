import {
  decideCreditOverrideCommand,
  grantCreditOverrideCommand,
  requestCreditOverrideCommand,
} from './creditOverrides';
import { issueCreditNoteCommand } from './issueCreditNote';
import { issueInvoiceCommand } from './issueInvoice';
import { cancelPreorderCommand, createPreorderCommand, updatePreorderCommand } from './preorders';
import { recordPaymentCommand } from './recordPayment';
import { reversePaymentCommand } from './reversePayment';
import { applyCreditNoteCommand, refundCreditNoteCommand } from './settleCreditNote';
import { voidCreditNoteCommand } from './voidCreditNote';
import { voidInvoiceCommand } from './voidInvoice';
import type { Command } from '../command';

export const salesCommands: Command[] = [
  issueInvoiceCommand,
  voidInvoiceCommand,
  createPreorderCommand,
  updatePreorderCommand,
  cancelPreorderCommand,
  recordPaymentCommand,
  reversePaymentCommand,
  issueCreditNoteCommand,
  applyCreditNoteCommand,
  refundCreditNoteCommand,
  voidCreditNoteCommand,
  requestCreditOverrideCommand,
  grantCreditOverrideCommand,
  decideCreditOverrideCommand,
];
