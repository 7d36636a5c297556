import supertest, { type Response, type Test } from 'supertest';
import { server } from './test-server.ts';

export interface Client {
  get(path: string): Test;
  post(path: string, body?: object): Test;
  put(path: string, body?: object): Test;
  patch(path: string, body?: object): Test;
  delete(path: string): Test;
}

export function createClient(token?: string): Client {
  const agent = supertest.agent(server);
  if (token) {
    agent.auth(token, { type: 'bearer' });
  }
  return {
    get: (path) => agent.get(path),
    post: (path, body) => agent.post(path).send(body),
    put: (path, body) => agent.put(path).send(body),
    patch: (path, body) => agent.patch(path).send(body),
    delete: (path) => agent.delete(path),
  };
}

/** For a test's arrangement: returns the response body, and fails at once if the request was refused. */
export async function requireSuccess<Body = Response['body']>(request: Test): Promise<Body> {
  const response = await request;
  if (!response.ok) {
    throw new Error(`${request.method} ${request.url} returned ${response.status}: ${response.text}`);
  }
  return response.body;
}
