import type { ServerDatabase } from './database/serverDatabase';
import type { HaciendaAddresses } from './ebilling/hacienda/addresses';
import type { JobQueue } from './jobs/jobQueue';
import type { Mailer } from './mail/mailer';

export interface Clock {
  getTime(): Date;
}

/** Everything outside the server's own code. main.ts passes the real services. */
export interface ServerDependencies {
  database: ServerDatabase;
  jobQueue: JobQueue;
  mailer: Mailer;
  haciendaAddresses: HaciendaAddresses;
  clock: Clock;
  /** 32 bytes that encrypt stored secrets. */
  encryptionKey: Buffer;
  /** Per 15 minutes. */
  maxPublicRequestsPerAddress: number;
  /** Addresses of the reverse proxies whose X-Forwarded-For header is believed, separated by commas. */
  trustedProxies: string;
  logLevel: 'silent' | 'error' | 'warn' | 'info' | 'debug';
}
