import {
  PrinterError,
  type BluetoothPrinter,
  type PrinterFailure,
  type PrinterService,
} from '@carreta/mobile/services/device/printerService';

const NEARBY_PRINTERS: BluetoothPrinter[] = [
  { id: '66:22:B3:10:4F:01', name: 'MTP-II', transport: 'classic' },
  { id: '66:22:B3:10:4F:02', name: 'RPP300', transport: 'lowEnergy' },
];

export interface PrinterControls {
  /** Each job's HTML, or its ESC/POS bytes with one character per byte. */
  printJobs: string[];
  setPrinterFailure(failure: PrinterFailure | null): void;
}

/** showPage receives the HTML that a phone would print or turn into a PDF. */
export function createFakePrinter(showPage?: (html: string, fileName: string) => Promise<void>): {
  service: PrinterService;
  controls: PrinterControls;
} {
  const printJobs: string[] = [];
  let failure: PrinterFailure | null = null;

  function throwOnFailure(): void {
    if (failure) {
      throw new PrinterError(failure);
    }
  }

  return {
    service: {
      async findPrinters() {
        throwOnFailure();
        return NEARBY_PRINTERS;
      },
      async sendToPrinter(_printer, bytes) {
        throwOnFailure();
        printJobs.push(String.fromCharCode(...bytes));
      },
      async printHtml(html) {
        printJobs.push(html);
        await showPage?.(html, 'print.html');
        return 'printed';
      },
      sharePdf: async (html, fileName) => showPage?.(html, `${fileName}.html`),
    },
    controls: {
      printJobs,
      setPrinterFailure(newFailure) {
        failure = newFailure;
      },
    },
  };
}
