import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { findBluetoothPrinters, sendToBluetoothPrinter } from './nativeBluetooth';
import type { PrinterService } from './printerService';

/** In points. iOS ignores the page's @page rule, and Android ignores this. */
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export const nativePrinter: PrinterService = {
  findPrinters: findBluetoothPrinters,
  sendToPrinter: sendToBluetoothPrinter,

  async printHtml(html) {
    try {
      await printAsync({ html, margins: PAGE_MARGINS });
      return 'printed';
    } catch (error) {
      // iOS rejects when the user closes the dialog. Android resolves as soon as the dialog opens.
      if (error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE') {
        return 'cancelled';
      }
      throw error;
    }
  },

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: fileName,
    });
  },
};
