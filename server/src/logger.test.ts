import { describe, expect, it } from 'vitest';
import { createClient, requireSuccess } from '../test/client.ts';
import { postCode, requestCode } from '../test/factories/auth.ts';
import { uploadImage } from '../test/factories/media.ts';
import { createMember } from '../test/factories/members.ts';
import { dependencies, logLines } from '../test/test-server.ts';
import { selectRows } from './database/sql.ts';

describe('the log', () => {
  it('records the method, path and status of a request', async () => {
    await createClient().get('/me');

    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      { method: 'GET', path: '/me', status: 401 },
    ]);
  });

  it('holds no sign-in code', async () => {
    const { email } = await createMember();
    const code = await requestCode(email);

    await requireSuccess(postCode(email, code));

    // The lookarounds skip digits that are part of a timestamp or a process id.
    expect(logLines.join()).not.toMatch(new RegExp(`(?<!\\d|"pid":)${code}(?!\\d)`));
  });

  it('holds no session token', async () => {
    const { client, token } = await createMember();

    await requireSuccess(client.get('/me'));

    expect(logLines.join()).not.toContain(token);
  });

  it('holds no signature of an upload or media link', async () => {
    const { url } = await uploadImage(await createMember());

    await requireSuccess(createClient().get(url));

    expect(logLines.join()).not.toContain('signature=');
  });

  it('holds no value of a failed SQL statement', async () => {
    const error = await selectRows(dependencies.pool, 'SELECT ? FROM missing_table', ['private-value']).catch(
      (queryError: unknown) => queryError,
    );

    dependencies.logger.error({ err: error }, 'request failed');

    expect(logLines.join()).toContain('ER_NO_SUCH_TABLE');
    expect(logLines.join()).not.toContain('private-value');
  });
});
