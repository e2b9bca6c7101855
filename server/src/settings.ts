import { createSecretKey } from 'node:crypto';
import { resolve } from 'node:path';
import { z } from 'zod';
import { SetupProblem } from './errors';

type Environment = Record<string, string | undefined>;

/** The address in `Name <address>`, or the whole text. */
const addressIn = (mailbox: string) => /<(.*)>$/.exec(mailbox)?.[1] ?? mailbox;

const wholeNumber = (max: number, error: string) => z.coerce.number(error).int().min(0).max(max);

const variables = z.object({
  DATABASE_URL: z
    .string("give PostgreSQL's address, such as postgres://user:password@localhost/tidyround")
    .regex(/^postgres(ql)?:\/\//),
  JWT_SECRET: z.string('give 32 or more random characters, as from `openssl rand -hex 32`').min(32),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "give the mail server's address, such as smtps://user:password@mail.example.org",
  }),
  MAIL_FROM: z
    .string('give the sender of sign-in codes, such as Tidyround <codes@example.org>')
    .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/),
  PHOTO_DIR: z.string('give the folder that will hold the photos'),
  TRUST_PROXY: wholeNumber(10, 'give the number of proxies in front of the server, 0 for none'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(65_535, 'give a port number up to 65535').default(3000),
  LOG_LEVEL: z.enum(['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent']).default('info'),
  SMS_GATEWAY_URL: z
    .url('give an HTTP(S) address, with any key in its path or query, not before an @')
    .regex(/^https?:\/\/[^/?@]+([/?]|$)/)
    .optional(),
  CONTACT_EMAIL: z.email('give an email address').optional(),
});

function check<Schema extends z.ZodType>(schema: Schema, environment: Environment) {
  const filled = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(filled));
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `  ${path.join()}: ${message}`);
    throw new SetupProblem(
      ['Set these in the environment or in .env:', ...new Set(lines)].join('\n'),
    );
  }
  return result.data;
}

export function readSettings(environment: Environment) {
  const given = check(variables, environment);
  return {
    databaseUrl: given.DATABASE_URL,
    // jsonwebtoken is 35 times faster with a key object than with a string.
    secretKey: createSecretKey(given.JWT_SECRET, 'utf8'),
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM,
    photoDir: resolve(given.PHOTO_DIR),
    trustProxy: given.TRUST_PROXY,
    host: given.HOST,
    port: given.PORT,
    logLevel: given.LOG_LEVEL,
    smsGatewayUrl: given.SMS_GATEWAY_URL,
    contactEmail: given.CONTACT_EMAIL ?? addressIn(given.MAIL_FROM),
  };
}
export type Settings = ReturnType<typeof readSettings>;

/** For the commands that need nothing but the database. */
export function readDatabaseUrl(environment: Environment): string {
  return check(variables.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
