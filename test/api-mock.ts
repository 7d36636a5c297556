import AxiosMockAdapter from 'axios-mock-adapter';
import { httpClient } from '@/api/client';
import type { ApiPath, HttpMethod, ResponseBody } from '@/api/types';

const REGISTRATION_METHODS = {
  get: 'onGet',
  post: 'onPost',
  put: 'onPut',
  patch: 'onPatch',
  delete: 'onDelete',
} as const;

const adapter = new AxiosMockAdapter(httpClient);

// A request that a test has not mocked fails like one to a route that does not exist.
beforeEach(() => adapter.reset());

function createPathPattern(path: string): RegExp {
  return new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`);
}

/** A later mock of the same method and path replaces the earlier one. */
function matchRequests(method: HttpMethod, path: string) {
  return adapter[REGISTRATION_METHODS[method]](createPathPattern(path));
}

/** Answers every request to the OpenAPI path with a typed body. A function may delay it or compute it from the query. */
export function mockApi<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  response:
    ResponseBody<Method, Path> | ((query: Record<string, string>) => Promise<ResponseBody<Method, Path>>),
): void {
  matchRequests(method, path).reply(async ({ params }) => [
    200,
    response instanceof Function ? await response(params) : response,
  ]);
}

export function mockApiError<Method extends HttpMethod>(
  method: Method,
  path: ApiPath<Method>,
  status: number,
  code: string,
): void {
  matchRequests(method, path).reply(status, { code, message: `mocked ${code}` });
}

export function mockApiTimeout<Method extends HttpMethod>(method: Method, path: ApiPath<Method>): void {
  matchRequests(method, path).timeout();
}

export function mockNetworkError<Method extends HttpMethod>(method: Method, path: ApiPath<Method>): void {
  matchRequests(method, path).networkError();
}

export function getRequests<Method extends HttpMethod>(method: Method, path: ApiPath<Method>) {
  return adapter.history[method]
    .filter(({ url = '' }) => createPathPattern(path).test(url))
    .map(({ url, params, data, headers }) => ({
      url,
      query: params,
      body: data ? JSON.parse(data) : undefined,
      idempotencyKey: headers?.['Idempotency-Key'],
    }));
}
