import { isIPv4 } from "node:net";

/** What is sent there never leaves this machine, so it needs no TLS. */
export function isLoopback({ hostname }: URL): boolean {
  if (isIPv4(hostname)) return hostname.startsWith("127.");
  return ["localhost", "[::1]"].includes(hostname.toLowerCase());
}
