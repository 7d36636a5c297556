import type {
  ApiPath,
  HttpMethod,
  RequestBody,
  RequestParams,
  RequestQuery,
  ResponseBody,
  Schemas,
} from '@/api/types';
import { API_URL } from './environment';
import { createUniqueNumber, createUsername, getNextMemberName } from './names';

export interface Session {
  token: string;
  user: Schemas['User'];
}

async function sendRequest(method: string, url: string, token?: string, body?: unknown) {
  const response = await fetch(`${API_URL}${url}`, {
    method: method.toUpperCase(),
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

/** Calls the real API for a test's arrangement. Rejects unless it succeeds. */
export function callApi<Method extends HttpMethod, Path extends ApiPath<Method>>(
  { token }: Session,
  method: Method,
  path: Path,
  options: {
    params?: RequestParams<Method, Path>;
    query?: RequestQuery<Method, Path>;
    body?: RequestBody<Method, Path>;
  } = {},
): Promise<ResponseBody<Method, Path>> {
  const url = Object.entries(options.params ?? {}).reduce<string>(
    (result, [name, value]) => result.replace(`{${name}}`, String(value)),
    path,
  );
  const query = new URLSearchParams(
    Object.entries(options.query ?? {}).map(([name, value]) => [name, String(value)]),
  );
  return sendRequest(method, `${url}?${query}`, token, options.body);
}

/** Starts a session without a code. The demo company's people are `<username>@example.com`. */
export function createSession(username: string): Promise<Session> {
  return sendRequest('post', `/dev/sessions?email=${username}@example.com`);
}

export function getMails(email: string): Promise<{ subject: string; text: string }[]> {
  return sendRequest('get', `/dev/mails?email=${encodeURIComponent(email)}`);
}

/** Tests share one database, so each targets its content at a tag of its own. */
export async function createTag(name: string): Promise<Schemas['Tag']> {
  const body = { name: `${name} ${createUniqueNumber()}`, dimension: 'region' } as const;
  return callApi(await createSession('alex'), 'post', '/admin/tags', { body });
}

interface MemberOptions extends Partial<Pick<Schemas['User'], 'name' | 'role' | 'kind' | 'tagIds'>> {
  pointBalance?: number;
}

/** Invites a new member, completes their profile and returns their session. */
export async function createMember({
  name = getNextMemberName(),
  role = 'member',
  kind = 'employee',
  tagIds = [],
  pointBalance,
}: MemberOptions = {}): Promise<Session> {
  const superadmin = await createSession('alex');
  const username = createUsername(name);
  const { id } = await callApi(superadmin, 'post', '/admin/users', {
    body: { email: `${username}@example.com`, name, role, kind, tagIds },
  });
  if (pointBalance) {
    await callApi(superadmin, 'post', '/admin/users/{id}/point-adjustments', {
      params: { id },
      body: { amount: pointBalance, note: 'Welcome bonus' },
    });
  }
  const session = await createSession(username);
  return { ...session, user: await callApi(session, 'patch', '/me', { body: { name } }) };
}

/** Keeps a member with an unusual name out of other tests' screenshots. */
export async function deleteMember(member: Session): Promise<void> {
  await callApi(member, 'delete', '/me');
}
