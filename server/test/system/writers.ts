import { MINUTE_MS } from '../../src/lib/time.ts';
import type { Cluster } from './cluster.ts';
import type { RetryingClient } from './retrying-client.ts';
import { createPdf, describePdf, startPartialUpload } from './uploads.ts';

const RAFFLE_DURATION_MS = 5 * MINUTE_MS;

/** One kind of write. `send` stores a unique `marker`, and `storedMarkersSql` selects it once per stored effect. */
export interface Writer {
  intervalMs: number;
  send(marker: string): Promise<unknown>;
  storedMarkersSql: string;
}

export async function createWriters(cluster: Cluster, { callApi, sendRequest }: RetryingClient) {
  const admin = await cluster.createUser('superadmin');
  const buyer = await cluster.createUser('member');
  const createTag = async (name: string): Promise<string> =>
    (await callApi(admin, 'POST', '/admin/tags', { name, dimension: 'project' })).id;
  const publishPost = (body: string, tagId: string) =>
    callApi(admin, 'POST', '/admin/posts', { type: 'text', status: 'published', body, tagIds: [tagId] });
  const adjustPoints = (amount: number, note: string) =>
    callApi(admin, 'POST', `/admin/users/${buyer.id}/point-adjustments`, { amount, note });

  const sharedTagId = await createTag('Shared');
  const sharedPost = await publishPost('Shared', sharedTagId);
  const storeItem = { name: 'Mug', description: 'Stoneware', cost: 1, stock: 100_000, active: true };
  const { id: itemId } = await callApi(admin, 'POST', '/admin/store-items', storeItem);
  await adjustPoints(100_000, 'Opening balance');

  async function createNamedMember(name: string, tagId: string) {
    const member = await cluster.createUser('member', [tagId]);
    await callApi(member, 'PATCH', '/me', { name });
    return member;
  }

  /** Aborts the upload halfway, and then sends it again to the same link. */
  async function uploadAfterAbort(marker: string): Promise<void> {
    const body = createPdf(marker);
    const { uploadUrl } = await callApi(admin, 'POST', '/files/upload-url', describePdf(marker));
    (await startPartialUpload(cluster.instances[0].url + uploadUrl, body)).destroy();
    const { status, bytes } = await sendRequest(uploadUrl, { method: 'PUT', body });
    // A 409 answers the repetition of an upload whose acknowledgement was lost.
    if (status !== 200 && status !== 409) {
      throw new Error(`upload ${marker} returned ${status}: ${bytes.toString()}`);
    }
  }

  const writers = {
    comment: {
      intervalMs: 10,
      async send(text) {
        const member = await cluster.createUser('member', [sharedTagId]);
        await callApi(member, 'GET', '/feed');
        await callApi(member, 'POST', `/posts/${sharedPost.id}/comments`, { text });
      },
      storedMarkersSql: 'SELECT text AS marker FROM comments',
    },
    like: {
      intervalMs: 10,
      send: async (name) =>
        callApi(await createNamedMember(name, sharedTagId), 'POST', `/posts/${sharedPost.id}/like`),
      storedMarkersSql: 'SELECT name AS marker FROM likes JOIN users ON users.id = likes.user_id',
    },
    adjustment: {
      intervalMs: 10,
      send: (note) => adjustPoints(1, note),
      storedMarkersSql:
        "SELECT description AS marker FROM point_entries WHERE reason = 'admin' AND amount = 1",
    },
    redemption: {
      intervalMs: 10,
      send: (memberNote) => callApi(buyer, 'POST', '/redemptions', { itemId, expectedCost: 1, memberNote }),
      storedMarkersSql: 'SELECT member_note AS marker FROM redemptions',
    },
    upload: {
      intervalMs: 200,
      send: uploadAfterAbort,
      storedMarkersSql: "SELECT file_name AS marker FROM files WHERE status = 'ready'",
    },
    invitation: {
      intervalMs: 400,
      send: (name) => callApi(admin, 'POST', '/admin/users', { email: `${name}@example.com`, name }),
      storedMarkersSql: 'SELECT name AS marker FROM users WHERE invited_at IS NOT NULL',
    },
    // Each post has one recipient, whose push token is the marker, so that no two pushes are merged into one.
    notification: {
      intervalMs: 400,
      async send(marker) {
        const tagId = await createTag(marker);
        const member = await cluster.createUser('member', [tagId]);
        const quietHours = { isEnabled: false, startTime: '22:00', endTime: '07:00' };
        await callApi(member, 'PATCH', '/me/notification-settings', { quietHours });
        await callApi(member, 'PUT', '/me/push-token', { platform: 'android', token: marker });
        await publishPost(marker, tagId);
      },
      storedMarkersSql: `SELECT body AS marker FROM notifications JOIN posts ON posts.id = notifications.subject_id
        WHERE body <> 'Shared'`,
    },
    // A job draws the raffle. The draw lies after the faults, so that an outage cannot close it before the entry.
    draw: {
      intervalMs: 1_000,
      async send(title) {
        const tagIds = [await createTag(title)];
        const member = await cluster.createUser('member', tagIds);
        const drawAt = new Date(Date.now() + RAFFLE_DURATION_MS);
        const { id } = await callApi(admin, 'POST', '/admin/raffles', {
          title,
          prize: 'Bike',
          drawAt,
          tagIds,
        });
        await callApi(member, 'POST', `/raffles/${id}/enter`);
      },
      storedMarkersSql: `SELECT title AS marker FROM notifications
        JOIN raffles ON raffles.id = notifications.subject_id AND raffles.winner_id = notifications.user_id
        JOIN content_items ON content_items.id = raffles.id WHERE notifications.kind = 'raffle_win'`,
    },
  } satisfies Record<string, Writer>;

  return { writers, admin, storeItem };
}
