import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { useActiveSession, useProfile } from '../../context/SessionContext';
import {
  PrinterError,
  type BluetoothPrinter,
  type PrinterFailure,
} from '../../services/device/printerService';
import type { DocumentContext } from '../../services/printing/documentParts';
import type { PrintDocument } from '../../services/printing/printDocument';
import {
  describeDocument,
  printDocument,
  shareDocument,
  type DocumentReference,
} from '../../services/printing/printService';
import { useFormatters } from '../core/useFormatters';

/** A stored document, or a function that describes one that is not stored. */
export type DocumentSource =
  DocumentReference | { describeDocument(context: DocumentContext): PrintDocument | Promise<PrintDocument> };

interface Printing {
  /** Uses the chosen Bluetooth printer, or the system's dialog when there is none or target is "system". */
  printSource(source: DocumentSource, target?: 'system'): Promise<Result<void, PrinterFailure>>;
  shareSource(source: DocumentSource): Promise<void>;
  findPrinters(): Promise<Result<BluetoothPrinter[], PrinterFailure>>;
}

async function catchPrinterError<Value>(operation: Promise<Value>): Promise<Result<Value, PrinterFailure>> {
  try {
    return createSuccess(await operation);
  } catch (error) {
    if (error instanceof PrinterError) {
      return createFailure(error.failure);
    }
    throw error;
  }
}

export function usePrinting(): Printing {
  const { t } = useTranslation();
  const { session } = useActiveSession();
  const { company, today } = useProfile();
  const { printer: printerService } = useServices();
  const { printer, paperWidth } = usePreferences().preferences;
  const context = { reader: session.reader, company, today, t, formatters: useFormatters() };

  async function describeSource(source: DocumentSource): Promise<PrintDocument> {
    return 'kind' in source ? describeDocument(context, source) : source.describeDocument(context);
  }

  return {
    async printSource(source, target) {
      const options = {
        printerService,
        printer: target === 'system' ? null : printer,
        paperWidth,
        copyMark: t('printing.copyMark'),
      };
      return catchPrinterError(printDocument(session, await describeSource(source), options));
    },
    shareSource: async (source) => shareDocument(printerService, await describeSource(source)),
    findPrinters: () => catchPrinterError(printerService.findPrinters()),
  };
}
