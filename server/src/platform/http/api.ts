import type { ServerConfig } from '@cashflow/core/api/replies';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import fastify, { LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import manifest from '../../../../package.json' with { type: 'json' };
import { useSession, type Session } from '../access/sessions';
import { ApiError } from '../errors';
import type { Api, Services } from '../services';
import type { Settings } from '../settings';
import { refuseOlderApps } from './appVersions';
import { errorForLog, replyWithError } from './errorReplies';
import { limitRates } from './rateLimits';
import { refuseUnknownFields } from './unknownFields';
import { isNearby } from '../localAddresses';
import { refuseHugeShape, REQUEST_SHAPE } from './jsonShape';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route needs no session. */
    public?: boolean;
  }
  interface FastifyRequest {
    session: Session;
    userId: string;
  }
}

const MAX_BODY_BYTES = 64 * 1024;
const { version } = manifest;

/** A hosted server stands behind a proxy that does TLS. That one hop is believed, if it is on the same network. */
const isOwnProxy = (address: string, hop: number): boolean => hop === 0 && isNearby(address);

export function createApi(settings: Settings): Api {
  const api = fastify({
    logger: { level: settings.logLevel, serializers: { err: errorForLog } },
    // A path can hold a token, or say where someone shops.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 300_000,
    trustProxy: settings.trustedProxies ?? (settings.publicUrl ? isOwnProxy : false),
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setErrorHandler(replyWithError);
  api.setNotFoundHandler(() =>
    Promise.reject(new ApiError(404, 'not_found', 'There is no such route. GET /openapi.json lists them.')),
  );

  // It is what `fetch` calls JSON that is sent without its header.
  api.removeContentTypeParser('text/plain');
  // Many clients send a JSON content type with every request, even one that has no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') return done(null, undefined);
    try {
      refuseHugeShape(body, REQUEST_SHAPE);
    } catch (refusal) {
      return done(refusal as Error);
    }
    void parseJson(request, body, done);
  });
  return api;
}

export async function mountFeatures(api: Api, services: Services): Promise<void> {
  await secureHeaders(api, services.settings);
  await api.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    threshold: 4096,
    globalDecompression: false,
  });
  await describeRoutes(api);
  requireSessions(api, services);
  await limitRates(api, services);
  refuseOlderApps(api);
  refuseUnknownFields(api);
  addStatusRoutes(api, services);
  for (const { routes } of services.features) {
    if (routes)
      await api.register(async (scope) => routes(scope.withTypeProvider<ZodTypeProvider>(), services));
  }
}

async function secureHeaders(api: Api, { publicUrl }: Settings): Promise<void> {
  await api.register(helmet, {
    hsts: publicUrl?.startsWith('https:') ?? false,
    // It would cut the app off from the windows it opens to link a bank or to sign in with Apple.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
}

function requireSessions(api: Api, services: Services): void {
  api.decorateRequest('userId', '');
  api.decorateRequest('session');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.is404 || request.routeOptions.config.public) return;
    const [, token] = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const session = token && (await useSession(services, token));
    if (!session) throw new ApiError(401, 'no_session', 'Sign in to continue.');
    Object.assign(request, { session, userId: session.userId });
  });
}

async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      info: { title: 'Cashflow', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: route.route.config?.public ? { ...schema, security: [] } : schema };
    },
  });
}

function addStatusRoutes(api: Api, services: Services): void {
  const config = { public: true };
  api.get(
    '/health',
    { config: { ...config, rateLimit: false }, schema: { summary: 'Whether the server is ready' } },
    async () => {
      if (await services.database.isReady()) return { status: 'ready' };
      throw new ApiError(503, 'unavailable', 'The server cannot reach its database.');
    },
  );
  api.get('/config', { config, schema: { summary: 'What this server offers' } }, (): ServerConfig => {
    const base = {
      version,
      mailInTerminal: false,
      localBilling: false,
      appleSignIn: false,
      bankProviders: [],
    };
    return Object.assign(base, ...services.features.map(({ offers }) => offers?.(services)));
  });
  api.get('/openapi.json', { config, schema: { summary: 'This description' } }, () => api.swagger());
}
