export const APP_URL = 'cashflow:///';

/** A screen of one ledger, which need not be the ledger that the app was left on. */
export function widgetLink(ledgerId: string, screen: string, params: Record<string, string> = {}): string {
  return `${APP_URL}${screen}?${new URLSearchParams({ ...params, widgetLedger: ledgerId })}`;
}

/** The ledger that a widget's link names, and the link without it. Null for any other link. */
export function readWidgetLink(link: string): { ledgerId: string; rest: string } | null {
  const [, rest, ledgerId] = /^(.+)[?&]widgetLedger=([\w-]+)$/.exec(link) ?? [];
  return rest && ledgerId ? { ledgerId, rest } : null;
}
