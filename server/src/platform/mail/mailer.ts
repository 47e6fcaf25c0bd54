import { createTransport } from 'nodemailer';
import { ApiError, SetupError } from '../errors';
import { isThisMachine } from '../localAddresses';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** What the terminal shows instead, on a server with no SMTP_URL. */
  terminalLine: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

/** Under the app's own 15 seconds, so that the user gets the reason. */
const TIMEOUT_MS = 10_000;

/** Mail carries sign-in codes, and the connection a password, so neither leaves this machine unencrypted. */
export function connectionRules(smtpUrl: string): Record<string, number | boolean> {
  return {
    requireTLS: !isThisMachine(new URL(smtpUrl).hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
}

export function createMailer({ smtpUrl, mailFrom, publicUrl }: Settings): Mailer {
  if (!smtpUrl) {
    if (publicUrl)
      throw new SetupError('With PUBLIC_URL set, SMTP_URL is needed too, to mail sign-in codes.');
    return { send: async ({ terminalLine }) => console.log(terminalLine.replace(/\p{Cc}/gu, ' ')) };
  }
  const transport = createTransport({ url: smtpUrl, ...connectionRules(smtpUrl) });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
      } catch (cause) {
        const refusal = new ApiError(
          503,
          'mail_failed',
          'The email could not be sent. Try again in a moment.',
        );
        throw Object.assign(refusal, { cause });
      }
    },
  };
}
