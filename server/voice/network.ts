import type { NetworkInterfaceInfo } from 'node:os';
import ipaddr from 'ipaddr.js';

export interface VoiceNetwork {
  /** Undefined stands for every interface. */
  bindAddress: string | undefined;
  /** Where clients are told to send. Undefined stands for this machine's addresses at the time. */
  address: string | undefined;
  /** Only browsers on this machine can be clients. */
  isLocal: boolean;
}

export const LOOPBACK = '127.0.0.1';
const rangeOf = (address: string): string => ipaddr.process(address).range();

/** Voice is open to the network only when HTTP is, or when it was given a public address. */
export function planNetwork(hostAddress: string, publicIp: string | undefined): VoiceNetwork {
  if (publicIp) {
    // Behind a NAT no interface has the public address, and behind a proxy HOST is loopback.
    const bindAddress = rangeOf(publicIp) === 'loopback' ? publicIp : undefined;
    return { bindAddress, address: publicIp, isLocal: false };
  }
  switch (rangeOf(hostAddress)) {
    case 'loopback':
      return { bindAddress: LOOPBACK, address: LOOPBACK, isLocal: true };
    case 'unspecified':
      return { bindAddress: undefined, address: undefined, isLocal: false };
    default:
      return { bindAddress: hostAddress, address: hostAddress, isLocal: false };
  }
}

/** The addresses at which other devices can reach this machine, or loopback if there are none. */
export function reachableAddresses(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string[] {
  const addresses = Object.values(interfaces)
    .flatMap((entries) => entries ?? [])
    .filter(({ internal, address }) => !internal && rangeOf(address) !== 'linkLocal')
    .sort((a, b) => a.family.localeCompare(b.family))
    .map(({ address }) => address);
  return addresses.length > 0 ? addresses : [LOOPBACK];
}
