import type { NetworkInterfaceInfo } from "node:os";

const VIRTUAL = /^(?:docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|wg|tailscale)/i;
// In the order in which home routers use them.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(?:1[6-9]|2\d|3[01])\./];

/** This machine's address on the local network. Never a public one: the server is not for those. */
export function lanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string | undefined {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL.test(name))
    .flatMap(([, entries = []]) => entries.map(({ address }) => address));
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}
