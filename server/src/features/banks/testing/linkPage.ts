import type { BankConnection } from '@cashflow/core/model/rows';
import type { TestUser } from '../../../testing/client';

/** Opens a link page. `submit` posts its form as a browser would, and gives the next page's HTML. */
export async function openLinkPage(user: TestUser, ledgerId: string, request?: object) {
  const { url } = await user.post<{ url: string }>(`/ledgers/${ledgerId}/bank/link`, request);
  const submit = async (form: Record<string, string>) =>
    (await fetch(url, { method: 'POST', body: new URLSearchParams(form) })).text();
  return { url, submit };
}

export async function connectionOf(user: TestUser, ledgerId: string) {
  const { connections } = await user.get<{ connections: BankConnection[] }>(
    `/ledgers/${ledgerId}/connections`,
  );
  return (connections.find(({ status }) => status !== 'disconnected') ?? connections[0]) as BankConnection;
}

/** Connects the sandbox bank for a Pro user. `run` presses its test controls, each of which syncs. */
export async function connectSandbox(
  user: TestUser,
  ledgerId: string,
  history: 'none' | 'everyday' = 'none',
) {
  await (await openLinkPage(user, ledgerId, { provider: 'sandbox' })).submit({ action: 'connect', history });
  const { id } = await connectionOf(user, ledgerId);
  async function run(...actions: string[]) {
    const page = await openLinkPage(user, ledgerId, { connectionId: id });
    for (const action of actions) await page.submit({ action });
  }
  return { id, run };
}
