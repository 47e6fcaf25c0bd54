/** A browser cannot wake a closed page, and an open one keeps syncing even when it is hidden. */
export async function checkInBackground(_wanted: boolean): Promise<void> {}
