import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** `closed` drops every connection. `hanging` keeps them open and forwards nothing. */
export type ProxyState = 'open' | 'closed' | 'hanging';

/** Starts a loopback proxy to the server of `targetUrl` for the current test, and returns the URL through it. */
export async function startTcpProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let state: ProxyState = 'open';

  function applyState(socket: Socket): void {
    if (state === 'closed') {
      socket.destroy();
    } else if (state === 'hanging') {
      socket.pause();
    } else {
      socket.resume();
    }
  }

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.setNoDelay(true);
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    applyState(source);
  }

  function setState(nextState: ProxyState): void {
    state = nextState;
    sockets.forEach(applyState);
  }

  const server = createServer((clientSocket) => {
    if (state === 'closed') {
      clientSocket.resetAndDestroy();
      return;
    }
    const targetSocket = connect(Number(port || 3306), hostname);
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    setState('closed');
    server.close();
  });

  const url = new URL(targetUrl);
  // A TCP listener's address is never a string.
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: url.href, setState };
}
