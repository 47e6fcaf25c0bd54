import { startSession } from '@/lib/session/lifecycle';
import { useSession } from '@/lib/session/store';
import { readWidgetLink } from './links';

/** Sees every link that opens the app. A widget's link switches to the widget's ledger before its screen opens. */
export function followWidgetLink({ path }: { path: string }): string | Promise<string> {
  const link = readWidgetLink(path);
  if (!link) return path;
  return startSession().then(() => {
    const { device } = useSession.getState();
    if (device?.store.getState().ledgers.some(({ id }) => id === link.ledgerId)) {
      device.chooseLedger(link.ledgerId);
    }
    return link.rest;
  });
}
