import { IPv4 } from 'ipaddr.js';
import { MAX_SCAN_ADDRESSES } from '@/constants/limits';
import type { Subnet } from '@/types/connection';

const LOCAL_RANGES = ['private', 'loopback', 'linkLocal', 'carrierGradeNat'];

const toNumber = (ip: IPv4): number => ip.octets.reduce((sum, octet) => sum * 256 + octet);
const toText = (value: number): string =>
  [24, 16, 8, 0].map((shift) => (value >>> shift) & 255).join('.');

/** The subnet's addresses, nearest first. Empty unless it is a local one. */
export function hostsToScan({ address, mask }: Subnet): string[] {
  if (!IPv4.isValidFourPartDecimal(address) || !IPv4.isValidFourPartDecimal(mask)) return [];
  const ip = IPv4.parse(address);
  const prefix = IPv4.parse(mask).prefixLengthFromSubnetMask();
  if (prefix === null || prefix < 8 || !LOCAL_RANGES.includes(ip.range())) return [];

  const own = toNumber(ip);
  const size = 2 ** (32 - prefix);
  const network = own - (own % size);
  const hosts = [own];
  for (let distance = 1; distance <= MAX_SCAN_ADDRESSES; distance++) {
    hosts.push(
      ...[own - distance, own + distance].filter(
        (host) => host > network && host < network + size - 1,
      ),
    );
  }
  return hosts.slice(0, MAX_SCAN_ADDRESSES).map(toText);
}
