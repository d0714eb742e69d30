import { spawnSync } from 'node:child_process';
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

const dockerBridge = () =>
  spawnSync(
    'docker',
    ['network', 'inspect', 'bridge', '-f', '{{(index .IPAM.Config 0).Gateway}}'],
    {
      encoding: 'utf8',
    },
  ).stdout?.trim();

const relay = (port, address) =>
  createServer((caller) => pipeline(caller, connect(port, '127.0.0.1'), caller, () => {})).listen(
    port,
    address,
  );

/** Listens on loopback and, where there is one, on Docker's bridge, which cannot reach loopback. */
export const listenForFunctions = async (server, port) => {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const bridge = dockerBridge();
  if (!bridge) return;
  // Docker Desktop keeps its bridge in a virtual machine, and forwards to loopback by itself.
  const fromDocker = relay(port, bridge).on('error', () => {});
  server.once('close', () => fromDocker.close());
};

/** Relays loopback ports to this computer's network address, and gives that address. */
export const shareOnNetwork = async (ports) => {
  const address = networkAddress();
  for (const port of ports) {
    await once(relay(port, address), 'listening').catch((error) => {
      // The official CLI already listens on every address.
      if (error.code !== 'EADDRINUSE') throw error;
    });
  }
  return address;
};
