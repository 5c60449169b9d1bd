import { existsSync } from 'node:fs';

import * as z from 'zod';

const MIN_AUTH_SECRET_LENGTH = 16;
const MAX_PORT = 65_535;

const listSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .default([]);

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  AUTH_SECRET: z
    .string()
    .min(MIN_AUTH_SECRET_LENGTH, `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(MAX_PORT).default(3000),
  TRUSTED_PROXIES: listSchema.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IPs or CIDR ranges')),
  ),
  CORS_ORIGINS: listSchema,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.output<typeof configSchema>;

type Settings = Record<string, string | undefined>;

export class ConfigError extends Error {}

/** Throws a `ConfigError` that names each missing or invalid setting, and never its value. */
export function parseConfig(settings: Settings): Config {
  const result = configSchema.safeParse(settings);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in settings ? `${name} is invalid: ${message}` : `${name} is not set`;
  });
  throw new ConfigError(problems.join('; '));
}

/** The non-empty variables of the environment and, below those in precedence, of `.env`. */
export function loadSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
}
