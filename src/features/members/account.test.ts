import { QueryClient } from '@tanstack/react-query';
import { setCurrentUser } from '@/stores/session-store';
import { getRequests, mockApi, mockNetworkError } from '../../../test/api-mock';
import { buildUser } from '../../../test/fixtures/members';
import { storeAccount, syncAccount } from './account';

describe('syncAccount', () => {
  it("reports nothing when the server has the phone's time zone and locale", async () => {
    mockApi('get', '/me', buildUser({ timeZone: 'UTC', locale: 'en-GB' }));

    await syncAccount();

    expect(getRequests('patch', '/me')).toEqual([]);
  });

  it("reports the app's language when the server has another", async () => {
    mockApi('get', '/me', buildUser({ language: 'es' }));
    mockApi('patch', '/me', buildUser());

    await syncAccount();

    expect(getRequests('patch', '/me')).toMatchObject([{ body: { language: 'en' } }]);
  });

  it('returns the account although the report fails', async () => {
    mockApi('get', '/me', buildUser({ role: 'admin', timeZone: null }));
    mockNetworkError('patch', '/me');

    expect((await syncAccount()).role).toBe('admin');
  });
});

describe('storeAccount', () => {
  it.each([
    { changes: { tagIds: ['north'] }, isInvalidated: true },
    { changes: { kind: 'partner' as const }, isInvalidated: true },
    { changes: { language: 'es' as const }, isInvalidated: true },
    { changes: { pointBalance: 5 }, isInvalidated: false },
  ])(
    'sets isInvalidated of loaded content to $isInvalidated after $changes',
    ({ changes, isInvalidated }) => {
      const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
      queryClient.setQueryData(['feed'], []);
      setCurrentUser(buildUser());

      storeAccount(queryClient, buildUser(changes));

      expect(queryClient.getQueryState(['feed'])?.isInvalidated).toBe(isInvalidated);
    },
  );
});
