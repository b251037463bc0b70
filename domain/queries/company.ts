import type { Reader } from '../database/store';
import type { Company } from '../models/company';
import { getItemAt } from '../utils/collections';

export async function getCompany(reader: Reader): Promise<Company> {
  return getItemAt(await reader.listRows('companies'), 0);
}
