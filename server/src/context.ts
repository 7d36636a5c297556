import type { Pool } from 'mysql2/promise';
import type { Logger } from 'pino';
import type { Mailer } from './adapters/mailer.ts';
import type { PushSender } from './adapters/push-sender.ts';
import type { Storage } from './adapters/storage.ts';
import type { Config } from './config.ts';
import type { Database } from './database/sql.ts';
import type { Language } from './i18n/i18n.ts';
import type { Role, UserKind } from './lib/schemas.ts';

export type { Database };

export interface Clock {
  now(): Date;
}

/** Everything that an entry point constructs and passes to the application. */
export interface Dependencies {
  config: Config;
  pool: Pool;
  mailer: Mailer;
  storage: Storage;
  pushSender: PushSender;
  clock: Clock;
  logger: Logger;
  /** The addresses that link cards may be fetched from although they are private. Empty in production. */
  allowedPrivateAddresses: string[];
}

/** The scope of one request or job. `database` is the transaction's connection inside one, else the pool. */
export interface Context extends Dependencies {
  database: Database;
  now: Date;
}

/** The signed-in user, read from the database at the start of each request. */
export interface Actor {
  id: string;
  role: Role;
  kind: UserKind;
  tagIds: string[];
  /** The member's IANA time zone, or the company's until the app has reported one. */
  timeZone: string;
  language: Language;
  sessionTokenHash: string;
}

export interface ActorContext extends Context {
  actor: Actor;
}

/** The scope of code that runs both for a signed-in user and without one. */
export type ViewerContext = Context & { actor?: { id: string; language?: Language } };

export function createContext(dependencies: Dependencies): Context {
  return { ...dependencies, database: dependencies.pool, now: dependencies.clock.now() };
}
