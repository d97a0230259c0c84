import ipaddr from 'ipaddr.js';

/** One IPv6 connection is given a whole /64, and can send from any address in it. */
export function networkOf(address: string): string {
  // What a proxy forwards need not be an address.
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? new ipaddr.IPv6(parsed.parts.fill(0, 4)).toString()
    : parsed.toString();
}
