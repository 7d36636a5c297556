import { z } from 'zod';
import { timeZoneSchema } from './lib/schemas.ts';

export const databaseUrlSchema = z
  .url({ protocol: /^mysql$/, abort: true, error: 'expected mysql://user:password@host:port/database' })
  .refine((url) => new URL(url).pathname.length > 1, 'expected a database name after the host');

const portSchema = z.coerce.number().int().min(0).max(65_535);

const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  DATABASE_TIMEOUT_MS: z.coerce.number().int().min(100).max(60_000).default(3_000),
  SIGNING_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
  INVITATIONS_PER_MINUTE: z.coerce.number().int().min(1).default(30),
  COMPANY_NAME: z.string().trim().min(1).default('Crewglow'),
  COMPANY_TIME_ZONE: timeZoneSchema.default('UTC'),
  IOS_INSTALL_URL: z.url({ protocol: /^https$/ }).optional(),
  ANDROID_INSTALL_URL: z.url({ protocol: /^https$/ }).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  STORAGE_DIRECTORY: z.string().default('storage'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Validates environment variables. An empty variable counts as unset. The error names variables, never values. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (!result.success) {
    const lines = result.error.issues.map((issue) => {
      const name = String(issue.path[0]);
      return `  ${name}: ${name in variables ? issue.message : 'required but not set'}`;
    });
    throw new Error(['Invalid environment variables:', ...lines].join('\n'));
  }
  return result.data;
}

/** Returns undefined when none of the schema's variables is set. An incomplete set is an error. */
export function parseOptionalEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
) {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]);
  return isConfigured ? parseEnvironment(schema, environment) : undefined;
}

export function loadConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
