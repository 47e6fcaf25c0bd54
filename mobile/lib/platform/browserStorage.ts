// A phone can always store data, and keeps it until the app is removed.

export const isInsecurePage = (): boolean => false;

export async function askToKeepStorage(): Promise<void> {}
