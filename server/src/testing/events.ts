import type { TestClient } from './client';

/** Opens a ledger's event stream. `next` gives each event's cursor, and undefined once the stream ends. */
export async function openEvents(user: TestClient, ledgerId: string) {
  const abort = new AbortController();
  const response = await user.fetch(`/ledgers/${ledgerId}/events`, { signal: abort.signal });
  const cursors = (async function* () {
    let text = '';
    for await (const chunk of response.body!.pipeThrough(new TextDecoderStream())) {
      const events = (text + chunk).split('\n\n');
      text = events.pop() ?? '';
      for (const event of events)
        if (event.startsWith('data: ')) yield JSON.parse(event.slice(6)).cursor as string;
    }
  })();
  const next = async () => (await cursors.next()).value ?? undefined;
  /** Reads on to this cursor, or to the end of the stream when none is given. */
  const until = async (wanted?: string) => {
    for (let cursor = await next(); ; cursor = await next()) if (cursor === wanted || !cursor) return cursor;
  };
  return { status: response.status, next, until, close: () => abort.abort() };
}
