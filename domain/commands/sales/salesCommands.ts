import { issueInvoiceCommand } from './issueInvoice';
import { recordPaymentCommand } from './recordPayment';
import type { Command } from '../command';

export const salesCommands: Command[] = [issueInvoiceCommand, recordPaymentCommand];
