import { create } from 'zustand';

const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 6 * 3_600_000;

const failureCounts = new Map<string, number>();

/**
 * By address, shared by all rows: a logo that has loaded is drawn at once from then on,
 * and no row asks for one that failed until its rest is over.
 */
export const useLogoStates = create<Record<string, 'loaded' | 'resting' | undefined>>(() => ({}));

export function noteLogoLoaded(address: string): void {
  if (useLogoStates.getState()[address] !== 'loaded') useLogoStates.setState({ [address]: 'loaded' });
}

/** Each failure makes the next rest four times as long, unless the device was offline anyway. */
export function noteLogoFailure(address: string, { offline }: { offline: boolean }): void {
  if (useLogoStates.getState()[address] === 'resting') return;
  const earlier = offline ? 0 : (failureCounts.get(address) ?? 0);
  if (!offline) failureCounts.set(address, earlier + 1);
  useLogoStates.setState({ [address]: 'resting' });
  const wait = Math.min(FIRST_WAIT_MS * 4 ** earlier, LONGEST_WAIT_MS);
  setTimeout(() => useLogoStates.setState({ [address]: undefined }), wait);
}
