import { createContext } from '../../src/context.ts';
import { createId } from '../../src/lib/ids.ts';
import type { Role, UserKind } from '../../src/lib/schemas.ts';
import { createSession } from '../../src/modules/auth/sessions.service.ts';
import { insertUser, replaceUserTags } from '../../src/modules/members/members.repository.ts';
import { addPointEntry } from '../../src/modules/points/ledger.service.ts';
import { insertTag } from '../../src/modules/tags/tags.repository.ts';
import type { Tag } from '../../src/modules/tags/tags.schemas.ts';
import { createClient, requireSuccess, type Client } from '../client.ts';
import { dependencies } from '../test-server.ts';

export interface TestMember {
  id: string;
  email: string;
  token: string;
  client: Client;
}

interface MemberOptions {
  name?: string;
  email?: string;
  role?: Role;
  kind?: UserKind;
  tagIds?: string[];
  pointBalance?: number;
}

/** Creates a signed-in member. */
export async function createMember(options: MemberOptions = {}): Promise<TestMember> {
  const context = createContext(dependencies);
  const id = createId();
  const {
    name = 'Test Member',
    email = `${id.toLowerCase()}@example.com`,
    role = 'member',
    kind = 'employee',
  } = options;

  await insertUser(context.database, { id, email, name, role, kind, createdAt: context.now });
  await replaceUserTags(context.database, id, options.tagIds ?? []);
  await addPointEntry(context, {
    userId: id,
    reason: 'admin',
    refId: null,
    amount: options.pointBalance ?? 0,
    description: null,
  });
  const token = await createSession(context, id);
  return { id, email, token, client: createClient(token) };
}

export function createMembers(count: number, options: MemberOptions = {}): Promise<TestMember[]> {
  return Promise.all(Array.from({ length: count }, () => createMember(options)));
}

export function createAdmin(options: MemberOptions = {}): Promise<TestMember> {
  return createMember({ name: 'Test Admin', role: 'admin', ...options });
}

export function createSuperadmin(options: MemberOptions = {}): Promise<TestMember> {
  return createMember({ name: 'Test Superadmin', role: 'superadmin', ...options });
}

export async function createTag(name: string, dimension: Tag['dimension'] = 'region'): Promise<Tag> {
  const tag = { id: createId(), name, dimension };
  await insertTag(dependencies.pool, tag);
  return tag;
}

export async function getPointBalance(member: TestMember): Promise<number> {
  const user = await requireSuccess(member.client.get('/me'));
  return user.pointBalance;
}
