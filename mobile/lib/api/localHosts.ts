const LOCAL_NAME = /^[^.:[]+$|\.local$/;
// Loopback, the private ranges, link-local, and the shared range that private networks such as Tailscale use.
const LOCAL_IPV4 =
  /^((10|127)\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$/;
const LOCAL_IPV6 = /^\[(::1\]|f[cd][0-9a-f]{2}:|fe[89ab][0-9a-f]:)/;

export const NEEDS_HTTPS = 'Use https:// for a server outside your own network';

export function isLocalHost(host: string): boolean {
  return [LOCAL_NAME, LOCAL_IPV4, LOCAL_IPV6].some((pattern) => pattern.test(host.toLowerCase()));
}

/** Whether requests to this address would cross the internet unencrypted. Android cannot be told to refuse only these. */
export function isExposed(address: string): boolean {
  return /^http:/i.test(address) && !isLocalHost(new URL(address).hostname);
}
