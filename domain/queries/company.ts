import type { Reader } from '../database/store';
import type { Company } from '../models/company';

export function getCompany(reader: Reader): Promise<Company> {
  return reader.selectFrom('companies').selectAll().executeTakeFirstOrThrow();
}
