import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import type { Environment } from '../src/config.ts';
import { createEmptyDatabase } from './empty-database.ts';
import { startSmtpServer } from './smtp-server.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export function runScript(name: string, environment: Environment, scriptArguments: string[] = []) {
  return promisify(execFile)('npm', ['run', '--silent', name, '--', ...scriptArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
}

/** Provides an empty database, an SMTP server and a storage directory for the current test. */
export async function createProductionEnvironment() {
  const smtpServer = await startSmtpServer();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'crewglow-production-'));
  onTestFinished(() => rm(storageDirectory, { recursive: true, force: true }));
  const environment = {
    DATABASE_URL: await createEmptyDatabase(),
    SIGNING_SECRET: 'production-test-secret-0123456789-0123456789',
    SMTP_URL: `smtp://${smtpServer.host}`,
    MAIL_FROM: 'no-reply@example.com',
    STORAGE_DIRECTORY: storageDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
  };
  return { environment, mails: smtpServer.mails };
}

/** Reads the server's address from its log. */
export function waitForServerUrl(serverProcess: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    if (!serverProcess.stdout) {
      throw new Error('serverProcess has no stdout pipe');
    }
    createInterface(serverProcess.stdout).on('line', (line) => {
      const { msg, address } = JSON.parse(line);
      if (msg === 'server listening') {
        resolve(`http://127.0.0.1:${address.port}`);
      }
    });
    serverProcess.once('exit', (code) =>
      reject(new Error(`server exited with code ${code} before it listened`)),
    );
  });
}

/** Runs the command of `npm start` without npm in between, so that signals and the exit code are the server's own. */
export async function startProductionServer(environment: Environment) {
  const serverProcess = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void serverProcess.kill('SIGKILL'));
  const exitCode = once(serverProcess, 'exit').then(([code]) => code);
  return { url: await waitForServerUrl(serverProcess), serverProcess, exitCode };
}
