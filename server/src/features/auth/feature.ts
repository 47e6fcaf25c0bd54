import { emailField } from '@cashflow/core/model/fields';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { sessions } from '../../platform/access/userTables';
import { ApiError } from '../../platform/errors';
import { spendAllowance } from '../../platform/http/rateLimits';
import type { Feature } from '../../platform/services';
import { CODE_MINUTES, issueCode, redeemCode } from './codes';
import { requireAdmission, signUpList } from './signUp';
import { writeUser, createSession, userWithEmail } from './users';

const CODES_PER_ADDRESS = { max: 10, timeWindow: 3_600_000 };
const signInConfig = { public: true, rateLimit: { max: 300, timeWindow: 600_000 } };

export const auth: Feature = {
  rowWriters: { user: writeUser },
  offers: ({ settings }) => ({ mailInTerminal: !settings.smtpUrl }),

  routes(api, services) {
    // Read now, so that a mistyped list stops the start and not a sign-in.
    signUpList(services.settings);
    api.post(
      '/auth/email/start',
      {
        config: signInConfig,
        schema: { summary: 'Send a sign-in code', body: z.object({ email: emailField }) },
      },
      async ({ body: { email } }) => {
        await spendAllowance(services, `sign-in code ${email}`, CODES_PER_ADDRESS);
        const code = await issueCode(services, email);
        await services.mailer.send({
          to: email,
          subject: `${code} is your Cashflow sign-in code`,
          text: `Your Cashflow sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
          terminalLine: `Sign-in code for ${email}: ${code}`,
        });
        return {};
      },
    );

    api.post(
      '/auth/email/verify',
      {
        config: signInConfig,
        schema: {
          summary: 'Exchange a sign-in code for a session',
          body: z.object({ email: emailField, code: z.string().max(40) }),
        },
      },
      async ({ body: { email, code } }) => {
        if (!(await redeemCode(services, email, code.replace(/[\s-]/g, '')))) {
          throw new ApiError(400, 'invalid_code', 'Code invalid or expired');
        }
        return services.db.transaction(async (tx) => {
          await requireAdmission(services, tx, email);
          return createSession(services, tx, await userWithEmail(services, tx, email));
        });
      },
    );

    api.post(
      '/auth/sign-out',
      {
        schema: {
          summary: "End this session, or all of the user's",
          body: z.object({ everywhere: z.boolean().optional() }).nullish(),
        },
      },
      async ({ session, body }) => {
        const ended = body?.everywhere
          ? eq(sessions.userId, session.userId)
          : eq(sessions.tokenHash, session.tokenHash);
        await services.db.delete(sessions).where(ended);
        return {};
      },
    );
  },
};
