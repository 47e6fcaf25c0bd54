export const platformFetch: typeof fetch = (input, init) => fetch(input, init);

/** The web app is served by its own server. */
export const builtInServerUrl = (): string | null => window.location.origin;
