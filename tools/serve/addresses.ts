import type { NetworkInterfaceInfo } from 'node:os';

export const EVERY_NETWORK = '0.0.0.0';

/** Home and show networks come before those that VPNs and virtual machines add. */
const LIKELY_FIRST = [/^192\.168\./, /^10\./, /^172\./, /./];

const rank = (address: string): number => LIKELY_FIRST.findIndex((range) => range.test(address));

/** The hosts that a phone could open, the likeliest first. */
export function reachableHosts(
  host: string,
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string[] {
  if (host !== EVERY_NETWORK) return [host];
  const hosts = Object.values(interfaces)
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .sort((a, b) => rank(a) - rank(b));
  return hosts.length > 0 ? hosts : ['127.0.0.1'];
}
