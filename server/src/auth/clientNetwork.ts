import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTE_COUNT = 8;

/** Identifies a client for rate limiting: its IPv4 address, or the /64 that an IPv6 client controls. */
export function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  return ipaddr.process(ipAddress).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}
