import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ENCRYPTION_KEY: z
    .string('must be 64 hexadecimal digits; generate it with "openssl rand -hex 32"')
    .regex(/^[0-9a-f]{64}$/i)
    .transform((key) => Buffer.from(key, 'hex')),
  MAIL_FROM: z.string().default('Carreta <carreta@localhost>'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().default('loopback'),
  MAX_PUBLIC_REQUESTS_PER_ADDRESS: z.coerce.number().int().positive().default(200),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

/** Throws an error that names each invalid variable but never its value. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): z.infer<typeof environmentSchema> {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid environment variables:\n${problems.join('\n')}`);
  }
  return result.data;
}
