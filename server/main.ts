import { createServer } from './createServer';
import { migrateServerDatabase } from './database/migrations/migrateServerDatabase';
import { createPostgresDatabase } from './database/postgresDatabase';
import { HACIENDA_ADDRESSES } from './ebilling/hacienda/addresses';
import { parseEnvironment } from './environment';
import { createPostgresJobQueue } from './jobs/postgresJobQueue';
import { createSmtpMailer } from './mail/mailer';

async function main(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const database = createPostgresDatabase(environment.DATABASE_URL);
  await migrateServerDatabase(database);

  const server = await createServer({
    database,
    jobQueue: createPostgresJobQueue(environment.DATABASE_URL),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    haciendaAddresses: HACIENDA_ADDRESSES,
    clock: { getTime: () => new Date() },
    encryptionKey: environment.ENCRYPTION_KEY,
    maxPublicRequestsPerAddress: environment.MAX_PUBLIC_REQUESTS_PER_ADDRESS,
    trustedProxies: environment.TRUSTED_PROXIES,
    logLevel: environment.LOG_LEVEL,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close());
  }
  await server.listen({ host: environment.HOST, port: environment.PORT });
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
