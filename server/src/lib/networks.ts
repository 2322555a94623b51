import ipaddr from 'ipaddr.js';
import { z } from 'zod';

export const PRIVATE_NETWORKS = [
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '127.0.0.0/8',
  'fc00::/7',
  '::1/128',
];

/** An IP address or a range in CIDR notation. The output is always a range. */
export const networkSchema = z
  .string()
  .trim()
  .pipe(
    z.union(
      [
        z.cidrv4(),
        z.cidrv6(),
        z.ipv4().transform(address => `${address}/32`),
        z.ipv6().transform(address => `${address}/128`),
      ],
      'must be an IP address or a range such as 10.20.0.0/16',
    ),
  );

export function isInNetworks(address: string, networks: string[]): boolean {
  if (!ipaddr.isValid(address)) return false;
  const ranges = networks.map(network => ipaddr.parseCIDR(network));
  const parsedAddress = ipaddr.process(address);
  const match = ranges.filter(([base]) => base.kind() === parsedAddress.kind());
  return ipaddr.subnetMatch(parsedAddress, { match }, 'none') === 'match';
}

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, which one subscriber controls. */
export function getSubscriberPrefix(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress.kind() === 'ipv4') return parsedAddress.toString();
  return `${ipaddr.fromByteArray(parsedAddress.toByteArray().fill(0, 8)).toString()}/64`;
}
