import formbody from '@fastify/formbody';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ApiError, badInput } from '../../platform/errors';
import type { Feature } from '../../platform/services';
import { createSession } from '../auth/users';
import { revokeAppleToken, userWithApple } from './accounts';
import { AppleClient } from './client';
import { appleSettings } from './settings';

const config = { public: true, rateLimit: { max: 300, timeWindow: 600_000 } };

/** The only two places that a sign-in returns to. Apple hands the choice back at the front of `state`. */
const RETURN_TO = { phone: 'cashflow://sign-in', web: '/app/sign-in' };

const startQuery = z.object({
  state: z.string().regex(/^[\w~.-]{8,100}$/),
  nonce: z.string().regex(/^[0-9a-f]{64}$/),
  from: z.enum(['phone', 'web']),
});
const callbackBody = z.object({
  state: z.string().regex(/^(phone|web):[\w~.-]{8,100}$/),
  code: z.string().max(500).optional(),
  error: z.string().max(100).optional(),
  user: z.string().max(2000).optional(),
});
const signInBody = z.object({
  identityToken: z.string().max(8000).optional(),
  authorizationCode: z.string().max(500).optional(),
  nonce: z.string().min(16).max(200),
  name: z.string().max(500).optional(),
});

function nameIn(userJson = ''): string {
  try {
    const { name } = JSON.parse(userJson) as { name: { firstName?: string; lastName?: string } };
    return [name.firstName, name.lastName].join(' ').trim();
  } catch {
    return '';
  }
}

export const apple: Feature = {
  jobs: [revokeAppleToken],
  offers: ({ settings }) => ({ appleSignIn: appleSettings(settings) !== null }),

  async routes(api, services) {
    const settings = appleSettings(services.settings);
    const configured = settings && new AppleClient(settings, services.now);
    function client(): AppleClient {
      if (!configured)
        throw new ApiError(403, 'apple_off', 'Sign in with Apple is not set up on this server.');
      return configured;
    }
    const callbackUrl = ({ protocol, host }: FastifyRequest): string =>
      `${services.settings.publicUrl ?? `${protocol}://${host}`}/auth/apple/callback`;
    await api.register(formbody);

    api.get(
      '/auth/apple/start',
      { config, schema: { summary: "Go to Apple's sign-in page", querystring: startQuery } },
      (request, reply) => {
        const { state, nonce, from } = request.query;
        return reply.redirect(
          client().authorizeUrl({ state: `${from}:${state}`, nonce, redirect_uri: callbackUrl(request) }),
        );
      },
    );

    api.post(
      '/auth/apple/callback',
      {
        config,
        schema: { summary: "Take Apple's answer, and pass its one-time code to the app", body: callbackBody },
      },
      ({ body: { state, code, error = 'no_code', user } }, reply) => {
        const [from, appState] = state.split(':') as [keyof typeof RETURN_TO, string];
        const answer: Record<string, string> = code ? { code, name: nameIn(user) } : { error };
        return reply.redirect(
          `${RETURN_TO[from]}?${new URLSearchParams({ ...answer, state: appState }).toString()}`,
          303,
        );
      },
    );

    api.post(
      '/auth/apple',
      {
        config,
        schema: {
          summary: "Exchange Apple's identity token or one-time code for a session",
          body: signInBody,
        },
      },
      async (request) => {
        const { identityToken: given, authorizationCode, nonce, name } = request.body;
        const exchanged = authorizationCode
          ? await client().exchange(authorizationCode, callbackUrl(request))
          : undefined;
        const identityToken = exchanged?.identityToken ?? given;
        if (!identityToken) throw badInput('Send identityToken or authorizationCode.');
        const signIn = {
          ...(await client().verify(identityToken, nonce)),
          name,
          refreshToken: exchanged?.refreshToken,
        };
        return services.db.transaction(async (tx) =>
          createSession(services, tx, await userWithApple(services, tx, signIn)),
        );
      },
    );
  },
};
