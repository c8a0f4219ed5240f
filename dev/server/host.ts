import type { NetworkInterfaceInfo } from 'node:os';

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vbox|vmnet|bridge|utun|tun|tap|wg|tailscale)/;
const PRIVATE_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

type Interfaces = Record<string, Pick<NetworkInterfaceInfo, 'address'>[] | undefined>;

/** Returns this computer's private IPv4 address, skipping container and VPN interfaces. */
export function selectLanHost(interfaces: Interfaces): string {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, entries = []]) => entries.map((entry) => entry.address));
  const host = addresses.find((address) => PRIVATE_ADDRESS.test(address));
  if (!host) throw new Error(`--lan needs a private IPv4 address, found: ${addresses.join(', ')}`);
  return host;
}
