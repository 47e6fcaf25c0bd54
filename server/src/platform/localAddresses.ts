import { BlockList, isIP } from 'node:net';

function rangesOf(...ranges: string[]): (address: string) => boolean {
  const list = new BlockList();
  const familyOf = (address: string): 'ipv4' | 'ipv6' => (isIP(address) === 6 ? 'ipv6' : 'ipv4');
  for (const [start = '', bits] of ranges.map((range) => range.split('/')))
    list.addSubnet(start, Number(bits), familyOf(start));
  return (address) => list.check(address, familyOf(address));
}

const LOOPBACK = ['127.0.0.0/8', '::1/128'];
const isLoopbackAddress = rangesOf(...LOOPBACK);

/** This machine, or a private network such as a container's. */
export const isNearby = rangesOf(...LOOPBACK, '10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', 'fc00::/7');

/** `hostname` is as a URL gives it, with an IPv6 address in brackets. */
export function isThisMachine(hostname: string): boolean {
  return hostname.toLowerCase() === 'localhost' || isLoopbackAddress(hostname.replace(/^\[|\]$/g, ''));
}
