import { getClientAddress } from "./client-address";

const PEER_ADDRESS = "192.0.2.1";

test.each([
  [0, "203.0.113.9", PEER_ADDRESS],
  [1, "198.51.100.7, 203.0.113.9", "203.0.113.9"],
  [2, "198.51.100.7, 203.0.113.9", "198.51.100.7"],
  [2, "203.0.113.9", PEER_ADDRESS],
  [1, "", PEER_ADDRESS],
  [1, "unknown", PEER_ADDRESS],
])("with %d trusted proxies, X-Forwarded-For %j gives %s", (proxyCount, forwardedFor, expectedAddress) => {
  expect(getClientAddress(PEER_ADDRESS, forwardedFor, proxyCount)).toBe(expectedAddress);
});

test.each([
  ["::ffff:192.0.2.1", "192.0.2.1"],
  ["2001:DB8:0:1:aaaa:bbbb:cccc:dddd", "2001:db8:0:1::/64"],
  ["2001:db8::1", "2001:db8:0:0::/64"],
  ["2001::5:6:7:8:9", "2001:0:0:5::/64"],
  ["fe80::1%eth0", "fe80:0:0:0::/64"],
])("counts the peer %s as %s", (peerAddress, expectedAddress) => {
  expect(getClientAddress(peerAddress, "", 0)).toBe(expectedAddress);
});
