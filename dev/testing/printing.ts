import type { Language } from '@carreta/domain/api/auth';
import { getCompany } from '@carreta/domain/queries/company';
import { getBusinessDate } from '@carreta/domain/utils/dates';
import { createTranslator } from '@carreta/mobile/locales/createTranslator';
import type { DocumentContext } from '@carreta/mobile/services/printing/documentParts';
import type { Session } from '@carreta/mobile/services/session/session';
import { getFormatters } from '@carreta/mobile/utils/formatters';

export async function createDocumentContext(
  { reader, runtime }: Session,
  language: Language,
): Promise<DocumentContext> {
  const company = await getCompany(reader);
  const { country, currency, timeZone } = company;
  const today = getBusinessDate(runtime.getTime(), timeZone);
  return {
    reader,
    company,
    today,
    t: createTranslator(language).t,
    formatters: getFormatters({ language, country, currency, timeZone, today }),
  };
}
