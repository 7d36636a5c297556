import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ServicesContext } from '@/services/services';
import { mockApi } from '../../../test/api-mock';
import { createFakeServices } from '../../../test/fakes/services';
import { useExport } from './use-export';

/** Starts an export whose download stays pending until `finishDownload` is called. */
async function startExport() {
  mockApi('post', '/admin/exports', {
    url: '/exports/1',
    fileName: 'members.csv',
    expiresAt: '2027-03-01T09:00:00Z',
  });
  const services = createFakeServices();
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  let resolveDownload: () => void;
  const downloadFile = jest
    .spyOn(services.fileStore, 'downloadFile')
    .mockImplementation(() => new Promise((resolve) => (resolveDownload = resolve)));
  const { result, unmount } = renderHook(useExport, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });

  act(() => result.current.submitRequest({ kind: 'import_template' }));
  await waitFor(() => expect(downloadFile).toHaveBeenCalled());

  async function finishDownload() {
    await services.fileStore.writeText(['exports', 'members.csv'], 'Email');
    resolveDownload();
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  }
  return { sharing: services.sharing, unmount, finishDownload };
}

describe('useExport', () => {
  it('shares the downloaded file', async () => {
    const { sharing, finishDownload } = await startExport();

    await finishDownload();

    expect(sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('shares nothing when its screen is unmounted during the download', async () => {
    const { sharing, unmount, finishDownload } = await startExport();

    unmount();
    await finishDownload();

    expect(sharing.shareFile).not.toHaveBeenCalled();
  });
});
