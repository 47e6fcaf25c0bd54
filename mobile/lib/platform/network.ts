import { fetch as streamingFetch } from 'expo/fetch';

/** React Native's own `fetch` cannot stream a response. */
export const platformFetch = streamingFetch as unknown as typeof fetch;

/** A phone build may name its server when it is compiled; otherwise the user enters it at sign-in. */
export const builtInServerUrl = (): string | null => process.env.EXPO_PUBLIC_SERVER_URL ?? null;
