import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  attachments: { filename?: string; content: Buffer }[];
}

export interface FakeSmtpServer {
  url: string;
  /** Oldest first. */
  inbox: ReceivedMail[];
  close(): Promise<void>;
}

/** A real SMTP server on a free loopback port that keeps what it receives. */
export async function startFakeSmtpServer(): Promise<FakeSmtpServer> {
  const inbox: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback): void {
      simpleParser(stream).then(({ subject = '', text = '', attachments }) => {
        inbox.push({
          to: session.envelope.rcptTo.map((recipient) => recipient.address).join(),
          subject,
          text,
          attachments,
        });
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  const { port } = z.object({ port: z.number() }).parse(socketServer.address());
  return {
    url: `smtp://127.0.0.1:${port}`,
    inbox,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
