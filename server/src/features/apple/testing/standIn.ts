import formbody from '@fastify/formbody';
import fastify from 'fastify';
import { exportJWK, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';

type Form = Record<string, string>;
const CLIENT_ID = 'example.cashflow.web';

/** Apple's keys, authorisation page, token and revocation endpoints, as Apple documents them. */
export async function startAppleStandIn() {
  const signing = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const operator = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const grants = new Map<string, { claims: JWTPayload; redirectUri: string }>();
  const revoked: string[] = [];
  const api = fastify({ forceCloseConnections: true });
  await api.register(formbody);

  const identityToken = (claims: JWTPayload, key = signing.privateKey) =>
    new SignJWT({ iss: issuer, aud: CLIENT_ID, exp: Math.floor(Date.now() / 1000) + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'current' })
      .sign(key);

  function grant(claims: JWTPayload, redirectUri: string) {
    const code = randomUUID();
    grants.set(code, { claims, redirectUri });
    return code;
  }

  const isOperator = ({ client_secret = '' }: Form) =>
    jwtVerify(client_secret, operator.publicKey, {
      issuer: 'TEAM',
      subject: CLIENT_ID,
      audience: issuer,
    }).then(Boolean, () => false);

  api.get('/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(signing.publicKey)), kid: 'current', alg: 'RS256' }],
  }));

  api.get<{ Querystring: Form }>('/auth/authorize', ({ query }, reply) => {
    if (query.response_mode !== 'form_post' || query.client_id !== CLIENT_ID)
      return reply.code(400).send('invalid_request');
    const claims = {
      sub: randomUUID(),
      nonce: query.nonce,
      email: `${randomUUID()}@privaterelay.appleid.com`,
      email_verified: 'true',
    };
    const fields = {
      state: query.state,
      code: grant(claims, query.redirect_uri ?? ''),
      user: '{"name":{"firstName":"Test","lastName":"User"}}',
    };
    const inputs = Object.entries(fields).map(
      ([name, value]) => `<input type="hidden" name="${name}" value='${value}'>`,
    );
    return reply
      .type('text/html')
      .send(
        `<form method="post" action="${query.redirect_uri}">${inputs.join('')}<button>Continue</button></form>`,
      );
  });

  api.post<{ Body: Form }>('/auth/token', async ({ body }, reply) => {
    if (!(await isOperator(body))) return reply.code(400).send({ error: 'invalid_client' });
    const granted = grants.get(body.code ?? '');
    grants.delete(body.code ?? '');
    if (!granted || granted.redirectUri !== body.redirect_uri)
      return reply.code(400).send({ error: 'invalid_grant' });
    return { id_token: await identityToken(granted.claims), refresh_token: `refresh-${granted.claims.sub}` };
  });

  api.post<{ Body: Form }>('/auth/revoke', async ({ body }, reply) => {
    if (!(await isOperator(body))) return reply.code(400).send({ error: 'invalid_client' });
    revoked.push(body.token ?? '');
    return reply.send();
  });

  const issuer: string = await api.listen({ host: '127.0.0.1', port: 0 });
  const env = {
    APPLE_ISSUER: issuer,
    APPLE_CLIENT_ID: CLIENT_ID,
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: operator.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
  return { env, identityToken, grant, revoked, close: () => api.close() };
}
