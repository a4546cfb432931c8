import { resolve } from 'node:path';
import { z } from 'zod';

const databaseUrlSchema = z.string().regex(/^postgres(ql)?:\/\//);

const SETTINGS = {
  databaseUrl: ['DATABASE_URL', databaseUrlSchema, 'a postgres:// URL'],
  smtpUrl: ['SMTP_URL', z.url({ protocol: /^smtps?$/ }), 'an smtp:// or smtps:// URL'],
  mailFrom: ['MAIL_FROM', z.string().regex(/\S@\S/), 'an e-mail address'],
  publicUrl: [
    'PUBLIC_URL',
    z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
    'an http:// or https:// URL',
  ],
  secretKey: ['SECRET_KEY', z.string().min(32), '32 characters or more'],
  port: ['PORT', z.coerce.number().int().min(0).max(65535).default(4000), 'a port number'],
  host: ['HOST', z.string().default('0.0.0.0'), 'a host name or IP address'],
  mediaDirectory: [
    'MEDIA_DIR',
    z
      .string()
      .default('media')
      .transform((path) => resolve(path)),
    'a directory path',
  ],
  trustProxy: [
    'TRUST_PROXY',
    z.coerce.number().int().min(0).default(0),
    'the number of proxies in front of the service',
  ],
};

export class SettingsError extends Error {}

/** Validates the settings named in `keys`. An empty variable counts as unset. */
export function readSettings(environment, keys = Object.keys(SETTINGS)) {
  const entries = keys.map((key) => {
    const [variable, schema, expected] = SETTINGS[key];
    const value = environment[variable] || undefined;
    const result = schema.safeParse(value);
    if (!result.success) {
      const fault = value === undefined ? 'is not set' : 'is invalid';
      throw new SettingsError(`${variable} ${fault}: expected ${expected}.`);
    }
    return [key, result.data];
  });
  return Object.fromEntries(entries);
}
