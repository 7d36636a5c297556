import { selectUsersByEmail } from '../../src/modules/imports/accounts.repository.ts';
import type { ImportRow, MemberImport } from '../../src/modules/imports/imports.schemas.ts';
import { createClient, requireSuccess } from '../client.ts';
import { dependencies, runDueJobs } from '../test-server.ts';
import type { TestMember } from './members.ts';

export async function uploadCsv({ client }: TestMember, content: string | Buffer) {
  const bytes = Buffer.from(content);
  const { uploadUrl } = await requireSuccess(
    client.post('/admin/imports', { fileName: 'staff.csv', sizeBytes: bytes.length }),
  );
  return createClient().put(uploadUrl).type('application/octet-stream').send(bytes);
}

/** Uploads a file and returns its import with the first rows. */
export async function previewCsv(
  superadmin: TestMember,
  content: string | Buffer,
): Promise<MemberImport & { rows: ImportRow[] }> {
  const response = await uploadCsv(superadmin, content);
  if (!response.ok) {
    throw new Error(`upload returned ${response.status}: ${response.text}`);
  }
  const { items } = await requireSuccess(superadmin.client.get(`/admin/imports/${response.body.id}/rows`));
  return { ...response.body, rows: items };
}

export async function applyImport(
  { client }: TestMember,
  id: string,
  deactivateUserIds: string[] = [],
): Promise<MemberImport> {
  await requireSuccess(client.post(`/admin/imports/${id}/confirm`, { deactivateUserIds }));
  await runDueJobs();
  return requireSuccess(client.get(`/admin/imports/${id}`));
}

export async function importCsv(superadmin: TestMember, content: string): Promise<MemberImport> {
  return applyImport(superadmin, (await previewCsv(superadmin, content)).id);
}

export async function findAccount(email: string) {
  return (await selectUsersByEmail(dependencies.pool, [email])).get(email);
}

/** Requests an export and returns the downloaded text. */
export async function exportCsv({ client }: TestMember, source: object, delimiter?: string): Promise<string> {
  const { url } = await requireSuccess(client.post('/admin/exports', { source, delimiter }));
  return (await createClient().get(url).expect(200)).text;
}
