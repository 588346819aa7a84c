import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' });

const configSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a PostgreSQL URL, such as postgres://user:password@localhost:5432/ridgecap',
  }),
  JWT_SECRET: z.string({ error: 'must be a random string of at least 32 characters' }).min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) URL' }),
  MAIL_FROM: z.string({ error: 'must be the sender address of outgoing e-mail' }).includes('@'),
  MEDIA_DIRECTORY: z.string({ error: 'must be the path of a writable directory' }).min(1),
  COMPANY_TIME_ZONE: z
    .string({ error: 'must be an IANA time zone, such as Europe/Paris' })
    .refine(isTimeZone, 'must be an IANA time zone, such as Europe/Paris'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number({ error: 'must be an integer from 0 to 65535' }).int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.coerce.number({ error: 'must be the number of reverse proxies' }).int().min(0).default(0),
  WEATHER_URL: httpUrlSchema.optional(),
  GEOCODER_URL: httpUrlSchema.optional(),
});

const s3ValueSchema = z.string({ error: 'must be set together with the other S3_ variables' }).min(1);

const s3ConfigSchema = z.object({
  S3_ENDPOINT: httpUrlSchema,
  S3_BUCKET: s3ValueSchema,
  S3_ACCESS_KEY_ID: s3ValueSchema,
  S3_SECRET_ACCESS_KEY: s3ValueSchema,
  S3_REGION: z.string().default('us-east-1'),
});

export type Config = z.output<typeof configSchema> & { s3: z.output<typeof s3ConfigSchema> | null };

/** An error that the operator must fix; it is printed without a stack trace. */
export class ConfigurationError extends Error {}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const usesS3 = Object.keys(s3ConfigSchema.shape).some((name) => name in environment);
  return {
    ...parseEnvironment(configSchema, environment),
    s3: usesS3 ? parseEnvironment(s3ConfigSchema, environment) : null,
  };
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: NodeJS.ProcessEnv): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  // Values are omitted because most of them contain credentials.
  throw new ConfigurationError(
    result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'),
  );
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
