import i18next, { t } from 'i18next';
import type { Schemas } from './types';

const CONNECTION_ERROR_CODES = ['offline', 'network', 'timeout'];

export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  /** `status` is null when no response arrived. */
  constructor(
    readonly status: number | null,
    body: Schemas['ErrorBody'],
    readonly retryAfterSeconds?: number,
  ) {
    super(body.message);
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** True when the request got no answer, so it may or may not have had an effect. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && CONNECTION_ERROR_CODES.includes(error.code);
}

/** Returns the text for the member. Of the server's own messages only that of a 409 is fit to show. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('errors.unknown');
  }
  const defaultValue =
    error.status === 409
      ? error.message
      : t(error.status === 400 ? 'errors.invalid_input' : 'errors.unknown');
  return i18next.t(`errors.${error.code}`, { defaultValue });
}
