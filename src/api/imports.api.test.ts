import { httpClient } from './client';
import { confirmImport, discardImport, getImport, inviteImportedMembers, setDateOrder } from './imports.api';

afterEach(() => jest.restoreAllMocks());

describe('the timeout of an import request', () => {
  it.each<[string, number, () => Promise<unknown>]>([
    ['setDateOrder', 60_000, () => setDateOrder('import', 'day_first')],
    ['confirmImport', 60_000, () => confirmImport('import', [], 'key')],
    ['discardImport', 60_000, () => discardImport('import')],
    ['inviteImportedMembers', 60_000, () => inviteImportedMembers('import')],
    ['getImport', 15_000, () => getImport('import')],
  ])('for %s is %i ms', async (_name, expectedTimeoutMs, sendRequest) => {
    const request = jest.spyOn(httpClient, 'request').mockResolvedValue({});

    await sendRequest();

    expect(request).toHaveBeenCalledWith(expect.objectContaining({ timeout: expectedTimeoutMs }));
  });
});
