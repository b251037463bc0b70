import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ReceivedMail } from '../fakes/fakeSmtpServer';

function formatMail({ to, subject, text, attachments }: ReceivedMail): string {
  const attachmentLines = attachments.map((attachment) => `Attachment: ${attachment.filename}`);
  return [`To: ${to}`, `Subject: ${subject}`, ...attachmentLines, '', text].join('\n');
}

/** GET /dev/mail shows the received mail as text, newest first, optionally for one recipient. */
export function registerMailRoutes(server: FastifyInstance, inbox: readonly ReceivedMail[]): void {
  server.get('/dev/mail', (request) => {
    const { to } = z.object({ to: z.string().optional() }).parse(request.query);
    const mails = inbox.filter((mail) => to === undefined || mail.to === to).reverse();
    return mails.map(formatMail).join(`\n${'-'.repeat(72)}\n`) || 'No mail has been received.';
  });
}
