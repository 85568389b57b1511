import { SIGN_IN_MINUTES } from '@twinpicks/core';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';

export interface SignInMail {
  to: string;
  link: string;
  code: string;
}

export interface Mailer {
  delivery: 'mail' | 'terminal';
  sendSignIn(mail: SignInMail): Promise<void>;
}

const terminalMailer: Mailer = {
  delivery: 'terminal',
  sendSignIn: async ({ to, link, code }) => {
    process.stdout.write(`\nSign-in for ${to}\n  Link: ${link}\n  Code: ${code}\n\n`);
  },
};

function smtpMailer(url: string, from: string): Mailer {
  // Shorter than the app waits, so that it can show why no mail came.
  const timeouts = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 8000 };
  const transport = createTransport({ url, ...timeouts });
  return {
    delivery: 'mail',
    sendSignIn: async ({ to, link, code }) => {
      await transport.sendMail({
        from,
        to,
        subject: 'Sign in to Twin Picks',
        text: [
          `Open this link to sign in:\n${link}`,
          `Or type this code in the app: ${code}`,
          `Either works once, for ${SIGN_IN_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
        ].join('\n\n'),
      });
    },
  };
}

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Config): Mailer {
  const from = MAIL_FROM ?? `Twin Picks <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  return SMTP_URL ? smtpMailer(SMTP_URL, from) : terminalMailer;
}
