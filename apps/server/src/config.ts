import { createPrivateKey } from 'node:crypto';
import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address like ${example}` });

const path = z.string().transform(value => resolve(value));

function isPrivateKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
}

const isAddressList = (list: string): boolean =>
  list.split(',').every(entry => isIP(entry.trim().replace(/\/\d{1,3}$/, '')));

const APPLE_KEY_SETTINGS = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const;

const settingsSchema = z
  .object({
    PORT: z
      .string()
      .refine(port => /^[1-9]\d*$/.test(port) && Number(port) <= 65535, 'must be from 1 to 65535')
      .transform(Number)
      .default(3000),
    HOST: z
      .string()
      .refine(host => isIP(host) || /^[\w.-]+$/.test(host), 'must be a host name or an IP address')
      .default('127.0.0.1'),
    PUBLIC_URL: address(/^https?$/, 'https://picks.example.org')
      .refine(url => !URL.canParse(url) || new URL(url).pathname === '/', 'must have no path')
      .transform(url => new URL(url).origin)
      .optional(),
    TRUST_PROXY: z.string().refine(isAddressList, 'must list IP addresses or ranges').optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    DATA_DIR: path.default(envPaths('twinpicks', { suffix: '' }).data),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/name')
      .optional(),
    CATALOG: path.refine(existsSync, 'names no file or folder').optional(),
    AVAILABILITY_FILE: path.optional(),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host').optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z.string().refine(isPrivateKey, 'must be the text of a .p8 key').optional(),
  })
  .superRefine((settings, context) => {
    const given = APPLE_KEY_SETTINGS.find(name => settings[name]);
    for (const name of ['APPLE_CLIENT_ID', ...APPLE_KEY_SETTINGS] as const) {
      if (given && !settings[name]) {
        context.addIssue({ code: 'custom', path: [name], message: `is needed with ${given}` });
      }
    }
  });

export type Config = z.output<typeof settingsSchema> & { PUBLIC_URL: string };

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(
      issue => `Bad setting ${issue.path[0]?.toString()}: ${issue.message}`,
    );
    throw new OperatorError(faults.join('\n'));
  }
  return { ...data, PUBLIC_URL: data.PUBLIC_URL ?? `http://localhost:${data.PORT}` };
}
