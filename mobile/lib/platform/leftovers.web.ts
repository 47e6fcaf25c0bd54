/** Downloads and cached images belong to the browser. */
export async function clearLeftovers(): Promise<void> {}
