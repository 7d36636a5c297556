import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  // A mysql2 error carries the statement with its values, and an axios error its request headers.
  return pino({ level, redact: ['err.sql', 'err.config', 'err.request', 'err.response'] }, destination);
}
