import type { ErrorReply } from '@cashflow/core/api/replies';
import { DATA_VERSION, DATA_VERSION_HEADER } from '@cashflow/core/api/versions';
import { isExposed, NEEDS_HTTPS } from './localHosts';

const DEFAULT_TIMEOUT_MS = 15_000;

/** A request that failed. Its message is written for users. */
export class ApiError extends Error {
  constructor(
    /** 0 when the server gave no answer of its own. */
    readonly status: number,
    readonly code: string,
    message: string,
    /** The whole `error` object, for routes that add details to it. */
    readonly details: object = {},
  ) {
    super(message);
  }
}

export interface RequestOptions {
  json?: unknown;
  bytes?: Uint8Array<ArrayBuffer>;
  timeoutMs?: number;
  headers?: Record<string, string>;
}

export interface Api {
  url(path: string): string;
  get<T>(path: string, options?: RequestOptions): Promise<T>;
  post<T>(path: string, json?: unknown, options?: RequestOptions): Promise<T>;
  put<T>(path: string, json: unknown): Promise<T>;
  delete<T>(path: string, json?: unknown): Promise<T>;
  download(path: string, options?: RequestOptions): Promise<Uint8Array<ArrayBuffer>>;
  /** A POST whose reply is read as it arrives. */
  upload<T>(path: string, options: RequestOptions, read: (response: Response) => Promise<T>): Promise<T>;
  /** Opens a response that stays open until the signal aborts it. */
  stream(path: string, signal: AbortSignal): Promise<Response>;
}

export interface ApiSettings {
  serverUrl: string;
  token?: string;
  fetch: typeof fetch;
}

const unreachable = (): ApiError =>
  new ApiError(0, 'unreachable', 'This needs a connection to your server. Check it and try again.');

async function refusalOf(response: Response): Promise<ApiError> {
  const { error } = ((await response.json().catch(() => null)) ?? {}) as Partial<ErrorReply>;
  if (error?.message) return new ApiError(response.status, error.code, error.message, error);
  if (response.status === 413) return new ApiError(413, 'too_large', 'That is more than the server accepts.');
  // A proxy or a captive portal answered, so the server has refused nothing.
  return unreachable();
}

export function createApi({ serverUrl, token, fetch: send }: ApiSettings): Api {
  const exposed = isExposed(serverUrl);
  const url = (path: string): string => serverUrl + path;

  async function open(
    method: string,
    path: string,
    { json, bytes, headers: given }: RequestOptions,
    signal: AbortSignal,
  ): Promise<Response> {
    if (exposed) throw new ApiError(426, 'needs_https', `${NEEDS_HTTPS}. Change its address under Account.`);
    const headers: Record<string, string> = { ...given, [DATA_VERSION_HEADER]: String(DATA_VERSION) };
    if (token) headers.authorization = `Bearer ${token}`;
    const body = json === undefined ? bytes : JSON.stringify(json);
    if (body !== undefined) headers['content-type'] = bytes ? 'application/octet-stream' : 'application/json';
    const response = await send(url(path), { method, headers, body, signal });
    if (!response.ok) throw await refusalOf(response);
    return response;
  }

  async function request<T>(
    method: string,
    path: string,
    options: RequestOptions,
    read: (response: Response) => Promise<T>,
  ): Promise<T> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    try {
      return await read(await open(method, path, options, abort.signal));
    } catch (error) {
      if (abort.signal.aborted) throw new ApiError(0, 'timeout', 'The server took too long. Try again.');
      throw error instanceof ApiError ? error : unreachable();
    } finally {
      clearTimeout(timer);
    }
  }

  const exchange = <T>(method: string, path: string, options: RequestOptions = {}): Promise<T> =>
    request(
      method,
      path,
      options,
      async (response) => (response.status === 204 ? undefined : await response.json()) as T,
    );

  return {
    url,
    get: (path, options) => exchange('GET', path, options),
    post: (path, json, options) => exchange('POST', path, { ...options, json }),
    put: (path, json) => exchange('PUT', path, { json }),
    delete: (path, json) => exchange('DELETE', path, { json }),
    download: (path, options = {}) =>
      request('GET', path, options, async (response) => new Uint8Array(await response.arrayBuffer())),
    upload: (path, options, read) => request('POST', path, options, read),
    stream: (path, signal) => open('GET', path, {}, signal),
  };
}
