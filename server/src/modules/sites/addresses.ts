import ipaddr from 'ipaddr.js';

/** An IPv4 address that came over an IPv6 socket is given in its usual form. */
export function plainAddress(address: string) {
  return ipaddr.isValid(address) ? ipaddr.process(address).toString() : address;
}

/** Whether the address is one of these addresses or lies in one of these ranges. */
export function isAddressIn(address: string, ranges: string[]) {
  if (!ipaddr.isValid(address)) return false;
  const parsed = ipaddr.process(address);
  return ranges.some((range) => {
    if (!range.includes('/')) return plainAddress(range) === parsed.toString();
    const [network, bits] = ipaddr.parseCIDR(range);
    return network.kind() === parsed.kind() && parsed.match(network, bits);
  });
}
