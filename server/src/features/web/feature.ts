import staticFiles from '@fastify/static';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { shippedPath } from '../../paths';
import { ApiError } from '../../platform/errors';
import type { Feature } from '../../platform/services';

const root = shippedPath('dist/web');
const options = { config: { public: true, rateLimit: false }, schema: { hide: true } } as const;

const hasContentHash = (path: string): boolean => /[.-][0-9a-f]{32}[.@]/.test(path);
const isFile = (path: string): boolean => /^(_expo|assets)\/|^[^/]+\.\w+$/.test(path);

/** The app's web build, under /app so that its routes cannot collide with the API's. */
export const web: Feature = {
  async routes(api) {
    await api.register(staticFiles, {
      root,
      serve: false,
      preCompressed: true,
      cacheControl: false,
      suppressWarning: true,
    });

    for (const path of ['/', '/app']) api.get(path, options, (_request, reply) => reply.redirect('/app/'));

    api.get<{ Params: { '*': string } }>('/app/*', options, ({ params }, reply) => {
      if (!existsSync(join(root, 'index.html'))) {
        throw new ApiError(404, 'not_built', 'The web app is not built. Run: npm run build:web');
      }
      const file = isFile(params['*']) ? params['*'] : 'index.html';
      reply.header(
        'cache-control',
        hasContentHash(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      if (file === 'serviceWorker.js') reply.header('service-worker-allowed', '/');
      return reply.sendFile(file);
    });
  },
};
