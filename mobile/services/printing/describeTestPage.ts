import { buildIssuer } from '@carreta/domain/rules/parties';
import { describeParty, type DocumentContext } from './documentParts';
import type { PrintDocument } from './printDocument';

export function describeTestPage(context: DocumentContext): PrintDocument {
  const { company, today, t, formatters } = context;
  return {
    title: t('printing.titles.testPage'),
    number: null,
    marks: [],
    issuer: describeParty(context, buildIssuer(company)),
    receiver: null,
    facts: [
      { label: t('printing.date'), value: formatters.formatFullDate(today) },
      { label: t('printing.accents'), value: 'áéíóúñ ÁÉÍÓÚÑ ¿¡' },
    ],
    tables: [],
    totals: [],
    notes: [t('printing.testPageNote')],
    signatureLabel: null,
  };
}
