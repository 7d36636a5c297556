import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Returns the free port that `server` listens on. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  // `address` returns a string only for a pipe.
  return (server.address() as AddressInfo).port;
}
