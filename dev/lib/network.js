import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';

import { stop } from './shell.js';

// Expo reads the same variable, so the app and its server agree on the address.
const networkAddress = () =>
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ??
  stop('Connect this computer to the same network as the phone.');

/** Relays loopback ports to this computer's network address, and gives that address. */
export const shareOnNetwork = async (ports) => {
  const address = networkAddress();
  for (const port of ports) {
    const relay = createServer((phone) =>
      pipeline(phone, connect(port, '127.0.0.1'), phone, () => {}),
    );
    await once(relay.listen(port, address), 'listening').catch((error) => {
      // The official CLI already listens on every address.
      if (error.code !== 'EADDRINUSE') throw error;
    });
  }
  return address;
};
