import { expect, it } from 'vitest';
import { planNetwork, reachableAddresses } from './network';

it.each([
  ['the defaults', '127.0.0.1', undefined, '127.0.0.1', '127.0.0.1', true],
  ['IPv6 loopback', '::1', undefined, '127.0.0.1', '127.0.0.1', true],
  ['a proxy in front', '127.0.0.1', '203.0.113.7', undefined, '203.0.113.7', false],
  ['a loopback public address', '127.0.0.1', '127.0.0.1', '127.0.0.1', '127.0.0.1', false],
  ['a local network', '0.0.0.0', undefined, undefined, undefined, false],
  ['a local network with IPv6', '::', undefined, undefined, undefined, false],
  ['one interface', '192.168.1.5', undefined, '192.168.1.5', '192.168.1.5', false],
])('plans for %s', (_, host, publicIp, bindAddress, address, isLocal) => {
  expect(planNetwork(host, publicIp)).toEqual({ bindAddress, address, isLocal });
});

it('advertises the addresses that other devices can reach, IPv4 first', () => {
  const entry = (address: string, internal = false): any => ({
    address,
    internal,
    family: address.includes(':') ? 'IPv6' : 'IPv4',
  });
  const lo = [entry('127.0.0.1', true)];
  const eth0 = [entry('fe80::1'), entry('2001:db8::5'), entry('192.168.1.5')];
  expect(reachableAddresses({ lo, eth0 })).toEqual(['192.168.1.5', '2001:db8::5']);
  expect(reachableAddresses({ lo })).toEqual(['127.0.0.1']);
});
