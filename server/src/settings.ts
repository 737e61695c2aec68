import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

const commaSeparatedListSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter((item) => item !== ''));

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  AUTH_SECRET: z.string().min(MIN_SECRET_LENGTH),
  MAIL_FROM: z.email(),
  SUPPORT_ADDRESS: z.email(),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(MAX_PORT).default(3000),
  TRUSTED_PROXIES: commaSeparatedListSchema,
  CORS_ORIGINS: commaSeparatedListSchema,
  IP_REQUEST_LIMIT: z.coerce.number().int().positive().default(60),
  LOOKUP_TIMEOUT_MS: z.coerce.number().int().positive().default(10_000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** Throws an error that names each missing or invalid variable, and none of their values. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
}
