import { SharedObject } from 'expo-modules-core';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';

/** The native half of `expo/fetch` on Node's HTTP client. The library's own JavaScript runs above it. */
export class NativeResponse extends SharedObject {
  message!: IncomingMessage;

  get status() {
    return this.message.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.message.headers);
  }

  text() {
    return text(this.message);
  }

  /** As on Android, a broken connection gives what has arrived. */
  async arrayBuffer() {
    const chunks: Buffer[] = [];
    await finished(this.message.on('data', (chunk) => chunks.push(chunk))).catch(() => undefined);
    return Uint8Array.from(Buffer.concat(chunks)).buffer;
  }

  async startStreaming() {
    this.message.on('data', (chunk) => this.emit('didReceiveResponseData', Uint8Array.from(chunk)));
    this.message.on('end', () => this.emit('didComplete'));
    this.message.on('error', ({ message }) => this.emit('didFailWithError', message));
    return null;
  }
}

export class NativeRequest {
  private sent?: ClientRequest;

  constructor(private readonly response: NativeResponse) {}

  async start(url: string, init: { method: string; headers: [string, string][] }, body: Uint8Array | null) {
    const headers = { ...Object.fromEntries(init.headers), 'content-length': body?.length ?? 0 };
    this.response.message = await new Promise((resolve, reject) => {
      this.sent = request(url, { method: init.method, headers, agent: false }, resolve);
      this.sent.on('error', reject).end(body);
    });
  }

  cancel() {
    this.sent?.destroy();
  }
}
