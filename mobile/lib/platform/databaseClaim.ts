import { reloadAppAsync } from 'expo';

/** A phone runs one copy of the app, so the database is always free. */
export async function claimDatabase(_onBusy: () => void): Promise<void> {}

export function takeOverDatabase(): void {}

export function restartApp(): void {
  void reloadAppAsync();
}
