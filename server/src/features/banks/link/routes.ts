import { idField } from '@cashflow/core/model/fields';
import { countOf } from '@cashflow/core/text/plural';
import formbody from '@fastify/formbody';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { ApiError } from '../../../platform/errors';
import { idParams } from '../../../platform/http/schemas';
import type { Api, Services } from '../../../platform/services';
import { writeLedger } from '../../../writes/ledgerWrite';
import { saveConnection } from '../connections';
import type { LinkForm, LinkState, LinkStep } from '../provider';
import { syncConnection } from '../sync';
import { LINK_PAGE_HEADERS, linkPage } from './layout';
import { continueLink, endLink, openLink, startLink, type OpenLink } from './sessions';

type Message = LinkStep<LinkState>['message'];

const linkRequest = z.object({
  provider: z.enum(['simplefin', 'sandbox']).optional(),
  connectionId: idField.optional(),
  openedFrom: z.enum(['phone', 'web']).optional(),
});

function providerPage(
  { provider, ledger, session, context }: OpenLink,
  state: LinkState | null,
  message?: Message,
): string {
  return linkPage({
    title: provider.title,
    subtitle: `For your ledger ${ledger.name}`,
    message,
    body: provider.renderLink(state, context),
    openedFrom: session.openedFrom,
  });
}

/** The connection is kept whatever becomes of its first sync. */
async function saveAndSync(
  services: Services,
  link: OpenLink,
  state: LinkState,
): Promise<NonNullable<Message>> {
  const { ledger, provider, session } = link;
  const target = { ledgerId: ledger.id, userId: session.userId, need: 'own' } as const;
  const id = await writeLedger(services, target, (write) =>
    saveConnection(write, provider, state, session.connectionId),
  );
  try {
    const { added, statusMessage } = await syncConnection(services, ledger, id);
    if (statusMessage) return { tone: 'error', text: statusMessage };
    return { tone: 'notice', text: added > 0 ? `${countOf(added, 'transaction')} imported.` : 'Up to date.' };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { tone: 'error', text: error.message };
  }
}

async function submit(services: Services, link: OpenLink, form: LinkForm): Promise<string> {
  const { state, save, message } = await link.provider.submitLink(link.state, form, link.context);
  if (!save || !state) {
    if (state !== link.state) await continueLink(services, link, state);
    return providerPage(link, state, message);
  }
  const outcome = await saveAndSync(services, link, state);
  if (message) {
    await continueLink(services, link, null);
    return providerPage(link, state, { tone: outcome.tone, text: `${message.text} ${outcome.text}` });
  }
  await endLink(services, link);
  return linkPage({
    title: outcome.tone === 'error' ? 'Saved, but not fully synced' : 'Connected',
    subtitle: `${state.institutionName} feeds your ledger ${link.ledger.name}`,
    message: outcome,
    openedFrom: link.session.openedFrom,
  });
}

/** A person reads these pages, so a refusal is a page too. */
async function sendPage(reply: FastifyReply, render: () => Promise<string>): Promise<FastifyReply> {
  const page = await render().catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    reply.code(error.status);
    return linkPage({ title: 'Connect a bank', message: { tone: 'error', text: error.message } });
  });
  return reply.headers(LINK_PAGE_HEADERS).send(page);
}

export async function linkRoutes(api: Api, services: Services): Promise<void> {
  api.post(
    '/ledgers/:id/bank/link',
    {
      config: { rateLimit: { max: 120, timeWindow: 3_600_000 } },
      schema: {
        summary: 'Get the address of a page that connects a bank, or repairs a connection',
        params: idParams,
        body: linkRequest.nullish(),
      },
    },
    async ({ userId, params, body, protocol, host }) => {
      const token = await startLink(services, { ledgerId: params.id, userId }, body ?? {});
      return { url: `${services.settings.publicUrl ?? `${protocol}://${host}`}/bank/link/${token}` };
    },
  );

  await api.register(formbody);
  const config = { public: true, rateLimit: { max: 300, timeWindow: 60_000 } };
  const params = z.object({ token: z.string() });
  api.get('/bank/link/:token', { config, schema: { summary: 'The link page', params } }, (request, reply) =>
    sendPage(reply, async () => {
      const link = await openLink(services, request.params.token);
      return providerPage(link, link.state);
    }),
  );
  api.post(
    '/bank/link/:token',
    {
      config,
      schema: { summary: 'Submit the link page', params, body: z.record(z.string(), z.string()).nullish() },
    },
    ({ params, body }, reply) =>
      sendPage(reply, async () => submit(services, await openLink(services, params.token), body ?? {})),
  );
}
