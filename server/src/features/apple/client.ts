import { emailField } from '@cashflow/core/model/fields';
import { createRemoteJWKSet, errors, jwtVerify, SignJWT } from 'jose';
import { createHash } from 'node:crypto';
import * as z from 'zod';
import { ApiError } from '../../platform/errors';
import type { AppleSettings } from './settings';

const TIMEOUT_MS = 6_000;

export interface AppleIdentity {
  subject: string;
  /** Only an address that Apple has verified. */
  email: string | null;
}

const refused = (): ApiError =>
  new ApiError(400, 'apple_refused', 'Apple could not confirm that sign-in. Try again.');
const unavailable = (): ApiError =>
  new ApiError(503, 'apple_unavailable', 'Apple did not answer. Try again, or use your email.');

const tokenReply = z.object({ id_token: z.string(), refresh_token: z.string() });

export class AppleClient {
  private readonly keys: ReturnType<typeof createRemoteJWKSet>;

  constructor(
    private readonly settings: AppleSettings,
    private readonly now: () => Date,
  ) {
    this.keys = createRemoteJWKSet(new URL(`${settings.issuer}/auth/keys`), { timeoutDuration: TIMEOUT_MS });
  }

  authorizeUrl(params: { state: string; nonce: string; redirect_uri: string }): string {
    // Asking for the name or the address forces a POST to the callback.
    const fixed = {
      client_id: this.settings.clientId,
      response_type: 'code',
      response_mode: 'form_post',
      scope: 'name email',
    };
    return `${this.settings.issuer}/auth/authorize?${new URLSearchParams({ ...fixed, ...params }).toString().replaceAll('+', '%20')}`;
  }

  async exchange(
    code: string,
    redirectUri: string,
  ): Promise<{ identityToken: string; refreshToken: string }> {
    const response = await this.post('/auth/token', {
      grant_type: 'authorization_code',
      code,
      redirect_uri: redirectUri,
    });
    if (response.status === 400) throw refused();
    const tokens = tokenReply.safeParse(await response.json().catch(() => null));
    if (!tokens.success) throw unavailable();
    return { identityToken: tokens.data.id_token, refreshToken: tokens.data.refresh_token };
  }

  /** The token holds the SHA-256 of `nonce`, so only the app that began the sign-in can finish it. */
  async verify(identityToken: string, nonce: string): Promise<AppleIdentity> {
    const { issuer, clientId: audience } = this.settings;
    const checks = {
      issuer,
      audience,
      algorithms: ['RS256'],
      requiredClaims: ['sub', 'exp'],
      currentDate: this.now(),
    };
    const { payload } = await jwtVerify(identityToken, this.keys, checks).catch((error: unknown) => {
      const isBadToken =
        error instanceof errors.JOSEError &&
        !(error instanceof errors.JWKSTimeout) &&
        error.code !== errors.JOSEError.code;
      throw isBadToken ? refused() : unavailable();
    });
    if (!payload.sub || payload.nonce !== createHash('sha256').update(nonce).digest('hex')) throw refused();
    // Apple sends this flag as a boolean or as text.
    const email = String(payload.email_verified) === 'true' ? emailField.safeParse(payload.email).data : null;
    return { subject: payload.sub, email: email ?? null };
  }

  async revoke(refreshToken: string): Promise<void> {
    const response = await this.post('/auth/revoke', {
      token: refreshToken,
      token_type_hint: 'refresh_token',
    });
    if (!response.ok) throw unavailable();
  }

  private async post(path: string, fields: Record<string, string>): Promise<Response> {
    const { issuer, clientId, teamId, keyId, privateKey } = this.settings;
    const issuedAt = Math.floor(this.now().getTime() / 1000);
    const secret = await new SignJWT({
      iss: teamId,
      sub: clientId,
      aud: issuer,
      iat: issuedAt,
      exp: issuedAt + 300,
    })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .sign(privateKey);
    const body = new URLSearchParams({ ...fields, client_id: clientId, client_secret: secret });
    return fetch(issuer + path, { method: 'POST', body, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
      () => {
        throw unavailable();
      },
    );
  }
}
