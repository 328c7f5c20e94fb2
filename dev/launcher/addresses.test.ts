import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';

import { registerCleanup, setVariable } from '../testing/cleanup';
import { findLanAddress, readFreePort } from './addresses';

function createInterface(address: string, internal = false) {
  return [{ address, family: 'IPv4', internal } as NetworkInterfaceInfo];
}

describe('readFreePort', () => {
  test('names the variable that changes a port in use', async () => {
    const server = createServer().listen(0, '127.0.0.1');
    registerCleanup(() => server.close());
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;

    await expect(readFreePort('EXAMPLE_PORT', port)).rejects.toThrow(
      `Port ${port} is in use. Set EXAMPLE_PORT to a free port.`,
    );
  });

  test.each(['http', '0', '65536', '80.5'])('refuses the port "%s"', async (text) => {
    setVariable('EXAMPLE_PORT', text);

    await expect(readFreePort('EXAMPLE_PORT', 8080)).rejects.toThrow(`EXAMPLE_PORT is "${text}"`);
  });
});

describe('findLanAddress', () => {
  beforeEach(() => setVariable('REHAL_LAN_ADDRESS', ''));

  test('skips loopback and container interfaces', () => {
    const address = findLanAddress({
      lo: createInterface('127.0.0.1', true),
      docker0: createInterface('198.51.100.1'),
      wlan0: createInterface('192.0.2.7'),
    });

    expect(address).toBe('192.0.2.7');
  });

  test('names the variable to set when there is no network', () => {
    expect(() => findLanAddress({})).toThrow('REHAL_LAN_ADDRESS');
  });
});
