import { reloadAppAsync } from 'expo';

/** A phone runs one copy of the app, so the database is always free. */
export function claimDatabase<T>(open: () => Promise<T>, _onBusy: () => void): Promise<T> {
  return open();
}

export function takeOverDatabase(): void {}

export function restartApp(): void {
  void reloadAppAsync();
}
