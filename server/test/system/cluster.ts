import { fork } from 'node:child_process';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import type { Environment } from '../../src/config.ts';
import { createPool } from '../../src/database/pool.ts';
import { createId } from '../../src/lib/ids.ts';
import type { Role } from '../../src/lib/schemas.ts';
import { insertSession } from '../../src/modules/auth/sessions.repository.ts';
import { insertUser, replaceUserTags } from '../../src/modules/members/members.repository.ts';
import { createProductionEnvironment, waitForServerUrl } from '../production-server.ts';
import { startTcpProxy } from '../tcp-proxy.ts';
import type { InstanceControls } from './instance-main.ts';
import { startPushMock } from './push-mock.ts';

const MAX_HEAP_MEGABYTES = 192;

async function startInstance(environment: Environment) {
  const child = fork(new URL('instance-main.ts', import.meta.url), {
    execArgv: ['--import=tsx', `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');
  async function killProcess(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
  }
  onTestFinished(killProcess);
  return {
    url: await waitForServerUrl(child),
    pid: child.pid,
    kill: killProcess,
    setControls: (changes: Partial<InstanceControls>) => void child.send(changes),
  };
}
export type Instance = Awaited<ReturnType<typeof startInstance>>;

/**
 * Starts two instances at once on an empty database, which they reach through a proxy, as they do SMTP. They share a
 * bucket if the S3 variables are set, and a directory otherwise.
 */
export async function startCluster() {
  const { environment, mails } = await createProductionEnvironment();
  const databaseProxy = await startTcpProxy(environment.DATABASE_URL);
  const smtpProxy = await startTcpProxy(environment.SMTP_URL);
  const pushMock = await startPushMock();
  const instanceEnvironment = {
    ...Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('S3_'))),
    ...environment,
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpProxy.url,
    PUSH_MOCK_ORIGIN: pushMock.origin,
  };
  const instances = await Promise.all([
    startInstance(instanceEnvironment),
    startInstance(instanceEnvironment),
  ]);
  const pool = createPool(environment.DATABASE_URL);
  onTestFinished(() => pool.end());

  /** Creates a signed-in user directly in the database. */
  async function createUser(role: Role, tagIds: string[] = []) {
    const id = createId();
    const email = `${id.toLowerCase()}@example.com`;
    const token = createId();
    await insertUser(pool, { id, email, name: 'Test User', role, kind: 'employee', createdAt: new Date() });
    await replaceUserTags(pool, id, tagIds);
    await insertSession(pool, hash('sha256', token), id, new Date());
    return { id, email, token };
  }

  async function restartInstance(index: 0 | 1): Promise<void> {
    await instances[index].kill();
    instances[index] = await startInstance(instanceEnvironment);
  }

  return { instances, pool, mails, databaseProxy, smtpProxy, pushMock, createUser, restartInstance };
}
export type Cluster = Awaited<ReturnType<typeof startCluster>>;
