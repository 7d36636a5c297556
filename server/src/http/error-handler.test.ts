import { describe, expect, it, vi } from 'vitest';
import { createClient } from '../../test/client.ts';
import { createAdmin, createTag } from '../../test/factories/members.ts';
import { dependencies, logLines } from '../../test/test-server.ts';

async function sendFailingRequest() {
  const { client } = await createAdmin();
  const querySpy = vi.spyOn(dependencies.pool, 'query').mockRejectedValue(new Error('connection lost'));
  const response = await client.get('/me');
  querySpy.mockRestore();
  return response;
}

describe('error responses', () => {
  it('answer an unknown route with a JSON 404', async () => {
    const response = await createClient().get('/unknown');

    expect([response.status, response.body]).toEqual([
      404,
      { code: 'not_found', message: 'route GET /unknown not found' },
    ]);
  });

  it.each(['1', '%E0'])('answer the malformed id %s with 404', async (id) => {
    const { client } = await createAdmin();

    expect((await client.get(`/admin/tags/${id}`)).status).toBe(404);
  });

  it('name the field and its limit', async () => {
    const { client } = await createAdmin();

    const response = await client.post('/admin/tags', { name: '🙂'.repeat(121), dimension: 'region' });

    expect(response.body).toEqual({
      code: 'invalid_input',
      message: 'name: length 121 is outside the range 1 to 120',
      fieldErrors: { name: 'length 121 is outside the range 1 to 120' },
    });
  });

  it('name an unknown field', async () => {
    const { client } = await createAdmin();

    const response = await client.post('/admin/tags', { name: 'South', dimension: 'region', colour: 'red' });

    expect([response.status, response.body.message]).toEqual([400, 'body: Unrecognized key: "colour"']);
  });

  it('answer malformed JSON with 400', async () => {
    const response = await createClient().post('/auth/code').type('json').send('{"email":');

    expect([response.status, response.body.code]).toEqual([400, 'invalid_input']);
  });

  it('answer a body over 2 MB with 413', async () => {
    const response = await createClient().post('/auth/code', { email: 'a'.repeat(2_097_152) });

    expect([response.status, response.body.message]).toEqual([413, 'request body exceeds 2097152 bytes']);
  });

  it('give a conflict a message that is fit to show', async () => {
    const { name, dimension } = await createTag('South');

    const response = await (await createAdmin()).client.post('/admin/tags', { name, dimension });

    expect(response.body).toEqual({ code: 'tag_exists', message: 'This tag already exists' });
  });

  it('hide the cause of an unexpected failure', async () => {
    const response = await sendFailingRequest();

    expect([response.status, response.body]).toEqual([
      500,
      { code: 'internal_error', message: 'internal server error' },
    ]);
  });

  it('leave the cause of an unexpected failure in the log', async () => {
    await sendFailingRequest();

    expect(logLines.join()).toContain('connection lost');
  });
});
