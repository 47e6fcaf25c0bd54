import { fetch as streamingFetch } from 'expo/fetch';

/** React Native's own `fetch` cannot stream a response. */
export const platformFetch: typeof fetch = async (input, init) => {
  const response = await (streamingFetch as unknown as typeof fetch)(input, init);
  // When a connection breaks, Android's `arrayBuffer` passes what has arrived for the whole. The stream fails.
  return Object.assign(response, { arrayBuffer: () => readToEnd(response) });
};

async function readToEnd({ body }: Response): Promise<ArrayBuffer> {
  const reader = body?.getReader();
  const chunks: Uint8Array[] = [];
  for (let chunk = await reader?.read(); chunk && !chunk.done; chunk = await reader?.read()) {
    chunks.push(chunk.value);
  }
  const bytes = new Uint8Array(chunks.reduce((size, { length }) => size + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes.buffer;
}

/** A phone build may name its server when it is compiled; otherwise the user enters it at sign-in. */
export const builtInServerUrl = (): string | null => process.env.EXPO_PUBLIC_SERVER_URL ?? null;
