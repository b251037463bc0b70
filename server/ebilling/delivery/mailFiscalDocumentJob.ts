import { getConsecutivo } from '@carreta/domain/ebilling/clave';
import { formatLocation } from '@carreta/domain/models/eBillingSettings';
import { z } from 'zod';
import { getArchiveEntry, listEntryFiles } from './archive';
import { DOCUMENT_TITLES, renderPdf } from './renderPdf';
import { createCompanyReader } from '../../database/companyScope';
import { writeCompanyData } from '../../database/companyTransaction';
import { defineJob } from '../../jobs/jobQueue';
import { getFiscalContent } from '../fiscalContent';

/** Mails an accepted document's XML, Hacienda's reply and the PDF to a customer who has an email address. */
export const mailFiscalDocumentJob = defineJob({
  name: 'mail_fiscal_document',
  payloadSchema: z.object({ companyId: z.string(), documentId: z.string() }),
  async run(context, { companyId, documentId }) {
    const { connection } = context.database;
    const reader = createCompanyReader(connection, companyId);
    const document = await reader.findRow('fiscalDocuments', documentId);
    if (!document || document.mailedTo !== null) {
      return;
    }
    const content = await getFiscalContent(reader, document);
    const { clave, issuer, receiver } = content;
    // A sandbox document has no validity, so it goes to the issuer instead of the customer.
    const recipient = content.environment === 'sandbox' && receiver?.email ? issuer.email : receiver?.email;
    if (!recipient) {
      return;
    }

    const title = `${DOCUMENT_TITLES[content.type]} ${getConsecutivo(clave)}`;
    const xmlFiles = listEntryFiles(await getArchiveEntry(connection, companyId, clave));
    const pdf = await renderPdf(content, formatLocation(await reader.getRow('fiscalSettings', companyId)));
    await context.mailer.sendMail({
      to: recipient,
      replyTo: issuer.email ?? undefined,
      subject: `${title} de ${issuer.name}`,
      text: `${issuer.name} le envía su comprobante, aceptado por el Ministerio de Hacienda.\n\n${title}\nClave ${clave}\n\nSe adjuntan el XML firmado, la respuesta de Hacienda y el PDF.`,
      attachments: [
        ...xmlFiles.map(({ name, base64 }) => ({ filename: name, content: Buffer.from(base64, 'base64') })),
        { filename: `${clave}.pdf`, content: pdf },
      ],
    });
    await writeCompanyData(context, companyId, ({ store }) =>
      store.updateRow('fiscalDocuments', documentId, { mailedTo: recipient }),
    );
  },
});
