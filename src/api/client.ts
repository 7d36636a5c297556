import axios, { isAxiosError } from 'axios';
import { isOffline } from '@/lib/network';
import { expireSession, useSessionStore } from '@/stores/session-store';
import { ApiError } from './api-error';
import type {
  ApiPath,
  HttpMethod,
  RequestBody,
  RequestParams,
  RequestQuery,
  ResponseBody,
  Schemas,
} from './types';

const TIMEOUT_MS = 15_000;

/** For a request that processes up to `LIMITS.importRowCount` rows. It equals the read timeout of a file upload. */
export const BULK_TIMEOUT_MS = 60_000;

export const httpClient = axios.create({ transitional: { clarifyTimeoutError: true } });

httpClient.interceptors.request.use(
  (config) => {
    const { token } = useSessionStore.getState();
    if (token) {
      config.headers.setAuthorization(`Bearer ${token}`);
    }
    return config;
  },
  undefined,
  { synchronous: true },
);

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

/** Turns a signed path from a response into an absolute URL. */
export function resolveApiUrl(path: string): string {
  return `${httpClient.defaults.baseURL}${path}`;
}

export function createResponseError(
  status: number,
  body: Partial<Schemas['ErrorBody']> | undefined,
  retryAfterSeconds?: number,
): ApiError {
  // A proxy in front of the API answers with a body of its own.
  const {
    code = status === 413 ? 'too_large' : 'unknown',
    message = `response has status ${status}`,
    fieldErrors,
  } = body ?? {};
  return new ApiError(status, { code, message, fieldErrors }, retryAfterSeconds);
}

export function createConnectionError(cause: unknown): ApiError {
  const isTimeout = isAxiosError(cause) && cause.code === 'ETIMEDOUT';
  const code = isTimeout ? 'timeout' : 'network';
  return new ApiError(null, { code: isOffline() ? 'offline' : code, message: String(cause) });
}

function convertToApiError(error: unknown): ApiError {
  if (isAxiosError<Schemas['ErrorBody']>(error) && error.response) {
    const { status, data, headers } = error.response;
    return createResponseError(status, data, Number(headers['retry-after']) || undefined);
  }
  return createConnectionError(error);
}

interface RequestOptions<Method extends HttpMethod, Path extends ApiPath<Method>> {
  params?: RequestParams<Method, Path>;
  query?: RequestQuery<Method, Path>;
  body?: RequestBody<Method, Path>;
  idempotencyKey?: string;
  timeoutMs?: number;
}

/** Sends a request whose path, parameters, body and response are typed by the OpenAPI file. Rejects with an ApiError. */
export async function requestApi<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  { params, query, body, idempotencyKey, timeoutMs = TIMEOUT_MS }: RequestOptions<Method, Path> = {},
): Promise<ResponseBody<Method, Path>> {
  const { token } = useSessionStore.getState();
  const isSameSession = () => useSessionStore.getState().token === token;
  const url = Object.entries(params ?? {}).reduce<string>(
    (result, [name, value]) => result.replace(`{${name}}`, encodeURIComponent(String(value))),
    path,
  );

  const response = await httpClient
    .request<ResponseBody<Method, Path>>({
      method,
      url,
      params: query,
      data: body,
      headers: { 'Idempotency-Key': idempotencyKey },
      timeout: timeoutMs,
    })
    .catch((error: unknown) => {
      const apiError = convertToApiError(error);
      if (apiError.status === 401 && isSameSession()) {
        expireSession();
      }
      throw apiError;
    });

  // A late response must not reach the caches of whoever is signed in now.
  if (!isSameSession()) {
    throw new ApiError(null, { code: 'unauthenticated', message: `session ended during ${method} ${url}` });
  }
  return response.data;
}
