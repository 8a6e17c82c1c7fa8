import nodemailer from 'nodemailer';

import type { Settings } from './settings';

/** Mail is plain text only, so a name in it can never be markup. */
export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<void>;

/** Inside the 15 s that the sign-in screen waits. */
const PATIENCE_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom, publicUrl }: Settings): SendMail | undefined {
  if (!smtpUrl) return undefined;
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  const from = mailFrom ?? {
    name: 'Swim Meet Timing',
    address: `no-reply@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}`,
  };
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
  };
}
