/** A browser gives a page a database only at an https:// address, or at localhost. */
export const isInsecurePage = (): boolean => !window.isSecureContext;

/** Otherwise a browser that is short of space may drop the copy and the queue without asking. */
export async function askToKeepStorage(): Promise<void> {
  await navigator.storage.persist?.();
}
