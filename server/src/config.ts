import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { OperatorError } from './lib/errors.ts';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const portSchema = z.coerce.number().int().min(0).max(65_535);

const DEFAULT_PORTAL_DIRECTORY = fileURLToPath(new URL('../../portal/dist', import.meta.url));

const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

const storageConfigSchema = databaseConfigSchema.extend({
  DATA_DIRECTORY: z.string().transform((directory) => path.resolve(directory)),
  TILE_CACHE_MEGABYTES: z.coerce.number().positive().optional(),
});

const configSchema = storageConfigSchema
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
    /** The output of `npm run build:portal`. */
    PORTAL_DIRECTORY: z
      .string()
      .default(DEFAULT_PORTAL_DIRECTORY)
      .transform((directory) => path.resolve(directory)),
    AUTH_SECRET: z.string().min(32),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    PUSH_RELAY_URL: httpUrlSchema,
    PUSH_RELAY_TOKEN: z.string().optional(),
    /** The APNs topic. It must equal the APPLICATION_ID of the phone builds. */
    PUSH_IOS_BUNDLE_ID: z.string().default('pl.zastep.app'),
    ORTHOPHOTO_URL: httpUrlSchema.optional(),
    OIDC_ISSUER: httpUrlSchema.optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    OIDC_NAME: z.string().optional(),
    /** Comma-separated addresses or CIDR ranges of reverse proxies. */
    TRUST_PROXY: z.string().optional(),
    /** Comma-separated origins of other web apps that may call the API, or `*`. */
    CORS_ORIGINS: z.string().optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine((config) => Boolean(config.OIDC_ISSUER) === Boolean(config.OIDC_CLIENT_ID), {
    path: ['OIDC_CLIENT_ID'],
    message: 'must be set together with OIDC_ISSUER',
  });

export type Config = z.infer<typeof configSchema>;
export type StorageConfig = z.infer<typeof storageConfigSchema>;
type Environment = Record<string, string | undefined>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new OperatorError(`Invalid settings. ${problems.join('; ')}`);
}

export function loadConfig(environment: Environment = process.env) {
  return parseEnvironment(configSchema, environment);
}

/** The settings that the import commands need. */
export function loadStorageConfig(environment: Environment = process.env) {
  return parseEnvironment(storageConfigSchema, environment);
}

export function loadDatabaseConfig(environment: Environment = process.env) {
  return parseEnvironment(databaseConfigSchema, environment);
}
