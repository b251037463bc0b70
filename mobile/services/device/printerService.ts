import { z } from 'zod';

export const bluetoothPrinterSchema = z.object({
  id: z.string(),
  name: z.string(),
  transport: z.enum(['classic', 'lowEnergy']),
});
export type BluetoothPrinter = z.infer<typeof bluetoothPrinterSchema>;

export type PrinterFailure = 'permission_denied' | 'bluetooth_off' | 'unreachable';

export class PrinterError extends Error {
  readonly failure: PrinterFailure;

  constructor(failure: PrinterFailure, options?: ErrorOptions) {
    super(`Bluetooth printing failed: ${failure}`, options);
    this.failure = failure;
  }
}

export interface PrinterService {
  /** Throws PrinterError. */
  findPrinters(): Promise<BluetoothPrinter[]>;
  /** Throws PrinterError. */
  sendToPrinter(printer: BluetoothPrinter, bytes: Uint8Array): Promise<void>;
  printHtml(html: string): Promise<'printed' | 'cancelled'>;
  sharePdf(html: string, fileName: string): Promise<void>;
}
