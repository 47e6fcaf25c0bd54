import { create } from 'zustand';

const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 6 * 3_600_000;

const failureCounts = new Map<string, number>();

/** The addresses that failed lately. No row asks for one again until its wait is over. */
export const useRestingLogos = create<Record<string, boolean>>(() => ({}));

/** Each failure makes the next wait four times as long, unless the device was offline anyway. */
export function noteLogoFailure(address: string, { offline }: { offline: boolean }): void {
  if (useRestingLogos.getState()[address]) return;
  const earlier = offline ? 0 : (failureCounts.get(address) ?? 0);
  if (!offline) failureCounts.set(address, earlier + 1);
  useRestingLogos.setState({ [address]: true });
  const wait = Math.min(FIRST_WAIT_MS * 4 ** earlier, LONGEST_WAIT_MS);
  setTimeout(() => useRestingLogos.setState({ [address]: false }), wait);
}
