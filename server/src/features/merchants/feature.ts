import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { CatalogueReply, CreditsReply } from '@cashflow/core/merchants/catalogue';
import { currencyField, timeZoneField } from '@cashflow/core/model/fields';
import * as z from 'zod';
import { ApiError } from '../../platform/errors';
import type { Api, Feature, Services } from '../../platform/services';
import { followCatalogue, recogniseLedger } from './catchUp';
import { releaseFollowers } from './followers';
import { IMAGE_TYPES } from './operatorFolder';
import { applyChoices } from './redescribe';
import { countriesOfLedger } from './recognition/regions';
import { searchCatalogue } from './search';
import { catalogueOf } from './serverCatalogue';
import { recogniseTypedMerchants } from './typedMerchants';

const WEEK_SECONDS = 7 * 86_400;

function addLogoRoute(api: Api, services: Services): void {
  api.get(
    '/logos/:merchantId',
    {
      // Without a session, a request for a logo cannot be tied to an account.
      config: { public: true },
      schema: {
        summary: "A merchant's logo, as a square image",
        params: z.object({ merchantId: z.string() }),
      },
    },
    async ({ params, headers }, reply) => {
      const file = catalogueOf(services).logoFileOf(params.merchantId);
      if (!file) throw new ApiError(404, 'not_found', 'That merchant has no logo.');
      const image = await readFile(file);
      const etag = `"${createHash('sha1').update(image).digest('base64url')}"`;
      reply.headers({
        etag,
        'cache-control': `public, max-age=${WEEK_SECONDS}, stale-while-revalidate=${52 * WEEK_SECONDS}`,
      });
      if (headers['if-none-match']?.includes(etag)) return reply.status(304).send();
      return reply.header('content-type', IMAGE_TYPES[path.extname(file).toLowerCase()]).send(image);
    },
  );
}

export const merchants: Feature = {
  routes(api, services) {
    addLogoRoute(api, services);
    api.get(
      '/merchants',
      {
        schema: {
          summary: 'The catalogue merchants that best match a name',
          querystring: z.object({
            q: z.string().max(200).default(''),
            currency: currencyField.default('EUR'),
            timeZone: timeZoneField.default('UTC'),
          }),
        },
      },
      ({ query }): CatalogueReply => ({
        merchants: searchCatalogue(catalogueOf(services), query.q, countriesOfLedger(query)),
      }),
    );
    api.get(
      '/merchants/credits',
      { config: { public: true }, schema: { summary: 'The sources and licences of the logos' } },
      (): CreditsReply => catalogueOf(services).credits,
    );
  },
  jobs: [followCatalogue, recogniseLedger],
  hooks: {
    merchantChoice: {
      async after(write, edits) {
        await releaseFollowers(write, edits);
        await applyChoices(write, edits);
      },
    },
    transaction: { before: recogniseTypedMerchants },
  },
};
