import { describe, expect, it } from 'vitest';
import { createAdmin } from '../../test/factories/members.ts';

describe('a JSON body', () => {
  it('has an unpaired surrogate replaced', async () => {
    const { client } = await createAdmin();

    const response = await client.post('/admin/tags', { name: 'South 🙂\uD83D', dimension: 'region' });

    expect(response.body.name).toBe('South 🙂\uFFFD');
  });

  it('answers 400 when it is nested 100,000 levels deep', async () => {
    const { client } = await createAdmin();
    const body = `${'['.repeat(100_000)}${']'.repeat(100_000)}`;

    const response = await client.post('/admin/tags').type('json').send(body);

    expect(response.status).toBe(400);
  });
});
