import { isIP, isIPv6, SocketAddress } from "node:net";

const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/;
const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

/** One subscriber holds a whole IPv6 /64, so it counts as one address. */
function getNetworkKey(address: string): string {
  if (!isIPv6(address)) return address;
  const canonicalAddress = new SocketAddress({ address, family: "ipv6" }).address;
  if (IPV4_MAPPED_PREFIX.test(canonicalAddress)) return canonicalAddress.replace(IPV4_MAPPED_PREFIX, "");
  const [leadingGroups = [], trailingGroups = []] = canonicalAddress
    .split("::")
    .map((part) => part.split(":").filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length).fill("0");
  const groups = [...leadingGroups, ...omittedGroups, ...trailingGroups];
  return `${groups.slice(0, IPV6_NETWORK_GROUP_COUNT).join(":")}::/64`;
}

/**
 * Returns the key for the limits per address. Each trusted proxy appends its peer to `forwardedFor`,
 * so the client is `trustedProxyCount` entries from the end. Earlier entries are the client's own claims.
 */
export function getClientAddress(peerAddress: string, forwardedFor: string, trustedProxyCount: number): string {
  const forwardedAddress = trustedProxyCount > 0 ? forwardedFor.split(",").at(-trustedProxyCount)?.trim() : undefined;
  return getNetworkKey(forwardedAddress && isIP(forwardedAddress) ? forwardedAddress : peerAddress);
}
