import type { Logger } from 'pino';
import type { Environment } from '../config.ts';

export type PushSender = Record<string, never>;

export function createPushSender(_environment: Environment, logger: Logger): PushSender {
  logger.info('push notifications are off');
  return {};
}
