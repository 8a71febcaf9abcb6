import { z } from 'zod';

export const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/spreeline';

const databaseSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
});

const vbbSchema = z.object({
  VBB_ACCESS_ID: z.string({ error: 'expected the access id issued by VBB' }),
  VBB_API_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://vbb.hafas.cloud/api/fahrinfo/latest'),
  VBB_TIER: z.enum(['demo', 'private', 'public']).default('public'),
  VBB_QUOTA_MULTIPLIER: z.coerce.number().positive().default(1),
});

const serverSchema = z.object({
  ...databaseSchema.shape,
  ...vbbSchema.shape,
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof serverSchema>;
export type VbbConfig = z.infer<typeof vbbSchema>;
type Environment = Record<string, string | undefined>;

function parseEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}

export function loadConfig(environment: Environment): Config {
  return parseEnvironment(serverSchema, environment);
}

export function loadVbbConfig(environment: Environment): VbbConfig {
  return parseEnvironment(vbbSchema, environment);
}

/** Falls back to the local PostgreSQL unless NODE_ENV is "production". */
export function loadDatabaseUrl(environment: Environment): string {
  if (!environment.DATABASE_URL && environment.NODE_ENV !== 'production') return LOCAL_DATABASE_URL;
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}
