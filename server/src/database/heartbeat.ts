import { connect, type Socket } from 'node:net';
import mysql, { type ConnectionOptions } from 'mysql2';
import type { Logger } from 'pino';
import { DatabaseTimeoutError } from './errors.ts';

// Ticks are counted instead of milliseconds, so that a stall of this process is not taken for one of MySQL.
const TICK_COUNT_PER_TIMEOUT = 6;
const KEEP_ALIVE_DELAY_MS = 10_000;

/**
 * Pings MySQL on a connection of its own, which tells a server that hangs from a statement that is slow. When a ping
 * gets no response within `timeoutMs`, it destroys every socket from `openSocket`, which fails their statements.
 */
export function startHeartbeat(databaseUrl: string, timeoutMs: number, logger: Logger) {
  const sockets = new Set<Socket>();
  let isResponding = true;
  let pendingTickCount = 0;

  function openSocket({ config }: { config: ConnectionOptions }): Socket {
    const { host, port = 3306, socketPath } = config;
    const socket = socketPath ? connect(socketPath) : connect(port, host);
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
    return socket.setNoDelay(true).setKeepAlive(true, KEEP_ALIVE_DELAY_MS);
  }

  const pingPool = mysql.createPool({ uri: databaseUrl, connectionLimit: 1, stream: openSocket });

  function sendPing(): void {
    pingPool.query('SELECT 1', (error) => {
      pendingTickCount = 0;
      if (!error && !isResponding) {
        logger.info('database responds again');
        isResponding = true;
      }
    });
  }

  function destroySockets(): void {
    const message = `database did not answer a ping within timeoutMs ${timeoutMs}`;
    logger.error(message);
    isResponding = false;
    for (const socket of sockets) {
      socket.destroy(new DatabaseTimeoutError(message));
    }
  }

  const interval = setInterval(() => {
    pendingTickCount += 1;
    if (pendingTickCount === 1) {
      sendPing();
    } else if (pendingTickCount === TICK_COUNT_PER_TIMEOUT) {
      destroySockets();
    }
  }, timeoutMs / TICK_COUNT_PER_TIMEOUT);

  return {
    openSocket,
    isResponding: () => isResponding,
    stop(): Promise<void> {
      clearInterval(interval);
      return new Promise((resolve) => pingPool.end(() => resolve()));
    },
  };
}
