import type { ArchivePage } from '@carreta/domain/api/eBilling';
import { formatCostaRicaTime } from '@carreta/domain/ebilling/clave';
import type { FiscalDocument } from '@carreta/domain/models/fiscalDocument';
import type { CompanyTransaction } from '../../database/companyTransaction';
import type { Connection } from '../../database/serverDatabase';
import type { FiscalArchiveEntry } from '../../database/tables';

const ENTRIES_PER_PAGE = 100;

export async function archiveSignedXml(
  { connection, companyId }: CompanyTransaction,
  { clave, environment, issuedAt }: FiscalDocument,
  xml: Buffer,
): Promise<void> {
  const issueDate = formatCostaRicaTime(issuedAt).slice(0, 10);
  await connection
    .insertInto('fiscalArchive')
    .values({ companyId, clave, environment, issueDate, xmlBase64: xml.toString('base64') })
    .execute();
}

export async function archiveReply(
  { connection, companyId }: CompanyTransaction,
  clave: string,
  replyBase64: string,
): Promise<void> {
  await connection
    .updateTable('fiscalArchive')
    .set({ replyBase64 })
    .where('companyId', '=', companyId)
    .where('clave', '=', clave)
    .execute();
}

export function getArchiveEntry(
  connection: Connection,
  companyId: string,
  clave: string,
): Promise<FiscalArchiveEntry> {
  return connection
    .selectFrom('fiscalArchive')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('clave', '=', clave)
    .executeTakeFirstOrThrow();
}

/** The entry's files, under the names that Hacienda prescribes. */
export function listEntryFiles({
  clave,
  xmlBase64,
  replyBase64,
}: FiscalArchiveEntry): { name: string; base64: string }[] {
  const documentFile = { name: `${clave}.xml`, base64: xmlBase64 };
  return replyBase64 === null
    ? [documentFile]
    : [documentFile, { name: `${clave}_respuesta.xml`, base64: replyBase64 }];
}

export async function readArchivePage(
  connection: Connection,
  companyId: string,
  { month, cursor = '' }: { month?: string; cursor?: string },
): Promise<ArchivePage> {
  const entries = await connection
    .selectFrom('fiscalArchive')
    .selectAll()
    .where('companyId', '=', companyId)
    .$if(month !== undefined, (query) =>
      query.where((eb) => eb.between('issueDate', `${month}-01`, `${month}-31`)),
    )
    .where('clave', '>', cursor)
    .orderBy('clave')
    .limit(ENTRIES_PER_PAGE)
    .execute();
  return {
    files: entries.flatMap((entry) =>
      listEntryFiles(entry).map(({ name, base64 }) => ({ path: `${entry.environment}/${name}`, base64 })),
    ),
    nextCursor: entries[ENTRIES_PER_PAGE - 1]?.clave ?? null,
  };
}
