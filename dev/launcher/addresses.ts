import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

export const LOOPBACK_HOST = '127.0.0.1';
export const WILDCARD_HOST = '0.0.0.0';

const MAXIMUM_PORT = 65_535;
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|utun|tun|tailscale)/;

/** Returns the port that `variableName` sets, or `defaultPort`, after checking that it is free. */
export async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const text = process.env[variableName] || String(defaultPort);
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > MAXIMUM_PORT) {
    throw new RangeError(`${variableName} is "${text}"; expected 1 to ${MAXIMUM_PORT}.`);
  }
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const cause = code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`;
    throw new Error(`Port ${port} ${cause}. Set ${variableName} to a free port.`);
  }
  await once(server.close(), 'close');
  return port;
}

/** Returns the address at which a phone on the local network reaches this computer. */
export function findLanAddress(interfaces = networkInterfaces()): string {
  const address =
    process.env.REHAL_LAN_ADDRESS ||
    Object.entries(interfaces)
      .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
      .flatMap(([, addresses]) => addresses ?? [])
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (address) return address;
  throw new Error('--lan found no IPv4 address. Join a network, or set REHAL_LAN_ADDRESS.');
}
