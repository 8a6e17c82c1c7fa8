import { join, resolve } from 'node:path';

import { optional } from '@swim/domain/records/fields';
import envPaths from 'env-paths';
import * as z from 'zod';

export interface OidcSettings {
  issuer: string;
  clientId: string;
  clientSecret?: string;
  name: string;
}

export interface Settings {
  host: string;
  port: number;
  /** The origin by which phones and browsers reach the server. */
  publicUrl?: string;
  /** How many reverse proxies stand in front, and so how much of X-Forwarded-For to believe. */
  proxyHops: number;
  dataDir: string;
  databaseUrl?: string;
  migrationsFolder: string;
  webDir: string;
  smtpUrl?: string;
  mailFrom?: string;
  oidc?: OidcSettings;
  signInsPerIpPerHour: number;
  /** Fixed rows, tips and plans in place of the real ones. */
  standIn: boolean;
}

function whole(least: number, most: number): z.ZodType<number> {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(error).int(error).min(least, error).max(most, error);
}

const address = (protocol: RegExp, example: string): z.ZodType<string> =>
  z.url({ protocol, error: `must be an address like ${example}` });

const isSafeIssuer = (issuer: string): boolean =>
  /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/.test(issuer);

const text = optional(z.string().trim());

const environment = z
  .object({
    HOST: text,
    PORT: optional(whole(0, 65_535)),
    PUBLIC_URL: optional(address(/^https?$/, 'https://swim.example.org')),
    PROXY_HOPS: optional(whole(0, 10)),
    DATA_DIR: text,
    DATABASE_URL: optional(
      z.string().regex(/^postgres(ql)?:\/\//, 'must be like postgres://user:password@host/swim'),
    ),
    WEB_DIR: text,
    SMTP_URL: optional(address(/^smtps?$/, 'smtps://user:password@mail.example.org')),
    MAIL_FROM: text,
    OIDC_ISSUER: optional(z.string().refine(isSafeIssuer, 'must be an https address')),
    OIDC_CLIENT_ID: text,
    OIDC_CLIENT_SECRET: text,
    OIDC_NAME: text,
    SIGN_INS_PER_IP_PER_HOUR: optional(whole(1, 1_000_000_000)),
    STAND_IN: optional(z.stringbool('must be true or false')),
  })
  .refine((env) => !env.OIDC_ISSUER === !env.OIDC_CLIENT_ID, {
    path: ['OIDC_ISSUER'],
    error: 'and OIDC_CLIENT_ID must be set together',
  });

export function readSettings(variables: NodeJS.ProcessEnv, packageRoot: string): Settings {
  const { data: env, error } = environment.safeParse(variables);
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join('')} ${message}.`).join('\n'),
    );
  }
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId } = env;
  return {
    host: env.HOST ?? '127.0.0.1',
    port: env.PORT ?? 8080,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    proxyHops: env.PROXY_HOPS ?? 0,
    dataDir: resolve(env.DATA_DIR ?? envPaths('swim-meet-timing', { suffix: '' }).data),
    databaseUrl: env.DATABASE_URL,
    migrationsFolder: join(packageRoot, 'server', 'migrations'),
    webDir: resolve(env.WEB_DIR ?? join(packageRoot, 'dist', 'web')),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    oidc:
      issuer && clientId
        ? {
            issuer,
            clientId,
            clientSecret: env.OIDC_CLIENT_SECRET,
            name: env.OIDC_NAME ?? new URL(issuer).hostname,
          }
        : undefined,
    signInsPerIpPerHour: env.SIGN_INS_PER_IP_PER_HOUR ?? 1000,
    standIn: env.STAND_IN ?? false,
  };
}
