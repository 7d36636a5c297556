import { setApiUrl } from '@/api/client';
import { resetAccountStores } from '@/stores/account-store';
import { getRequests, mockApi, mockNetworkError } from '../../../test/api-mock';
import { createFakeServices } from '../../../test/fakes/services';
import { buildFileItem } from '../../../test/fixtures/files';
import { buildDocument } from './document';
import {
  cancelAllDownloads,
  downloadDocument,
  syncDownloads,
  useDownloadProgressStore,
  useDownloadStore,
} from './downloads';
import { openDocument } from './open-document';

const MANUAL = buildDocument(buildFileItem());
const REPLACED_MANUAL = buildDocument(buildFileItem({ fileId: 'v2' }));
const MANUAL_URI = 'file:///downloads/manual-v1/Manual.pdf';

let services = createFakeServices();

function getStoredPaths(): string[] {
  return [...services.fileStore.files.keys()];
}

beforeEach(() => {
  services = createFakeServices();
  resetAccountStores();
  setApiUrl('https://api.example.com');
  mockApi('get', '/files/{id}/link', { url: '/media/v1?signature=new', expiresAt: '2027-03-10T12:15:00Z' });
});

describe('downloadDocument', () => {
  it('stores the copy under its real name', async () => {
    await downloadDocument(services.fileStore, MANUAL);

    expect(getStoredPaths()).toEqual(['downloads/manual-v1/Manual.pdf']);
  });

  it('publishes its progress while it runs', async () => {
    let percent: number | undefined;
    services.fileStore.downloadFile = async (_url, _path, options) => {
      options?.onProgress?.(0.645);
      percent = useDownloadProgressStore.getState().manual;
    };

    await downloadDocument(services.fileStore, MANUAL);

    expect([percent, useDownloadProgressStore.getState().manual]).toEqual([64, undefined]);
  });

  it('keeps nothing of a download that completes after its cancellation', async () => {
    const download = downloadDocument(services.fileStore, MANUAL);

    cancelAllDownloads();
    await download;

    expect([getStoredPaths(), useDownloadStore.getState().documents]).toEqual([[], []]);
  });

  it('deletes the copy of the previous version', async () => {
    await downloadDocument(services.fileStore, MANUAL);

    await downloadDocument(services.fileStore, REPLACED_MANUAL);

    expect(getStoredPaths()).toEqual(['downloads/manual-v2/Manual.pdf']);
  });
});

describe('syncDownloads', () => {
  it.each([
    ['is no longer visible', []],
    ['was replaced', [buildFileItem({ fileId: 'v2' })]],
  ])('deletes the copy of a document that %s', async (_description, items) => {
    await downloadDocument(services.fileStore, MANUAL);
    mockApi('post', '/file-items/lookup', { items, nextCursor: null });

    await syncDownloads(services.fileStore);

    expect([getStoredPaths(), useDownloadStore.getState().documents]).toEqual([[], []]);
  });

  it('keeps a renamed document under its new title', async () => {
    await downloadDocument(services.fileStore, MANUAL);
    mockApi('post', '/file-items/lookup', { items: [buildFileItem({ title: 'Truck' })], nextCursor: null });

    await syncDownloads(services.fileStore);

    expect([getStoredPaths().length, useDownloadStore.getState().documents[0]?.title]).toEqual([1, 'Truck']);
  });

  it('keeps the copies when the request fails', async () => {
    await downloadDocument(services.fileStore, MANUAL);
    mockNetworkError('post', '/file-items/lookup');

    await expect(syncDownloads(services.fileStore)).rejects.toMatchObject({ code: 'network' });

    expect(getStoredPaths()).toHaveLength(1);
  });

  it('looks up at most 200 documents in one request', async () => {
    useDownloadStore.setState({
      documents: Array.from({ length: 201 }, (_, index) => ({ ...MANUAL, id: `manual-${index}` })),
    });
    mockApi('post', '/file-items/lookup', { items: [], nextCursor: null });

    await syncDownloads(services.fileStore);

    expect(getRequests('post', '/file-items/lookup').map(({ body }) => body.ids.length)).toEqual([200, 1]);
  });
});

describe('openDocument', () => {
  it('opens a new signed link without a copy', async () => {
    await openDocument(services, MANUAL);

    expect(services.documents.openRemoteDocument).toHaveBeenCalledWith(
      'https://api.example.com/media/v1?signature=new&variant=original',
    );
  });

  it('opens the copy once there is one', async () => {
    await downloadDocument(services.fileStore, MANUAL);

    await openDocument(services, MANUAL);

    expect(services.documents.openLocalDocument).toHaveBeenCalledWith(MANUAL_URI, 'application/pdf');
  });

  it('does not open the copy of a previous version', async () => {
    await downloadDocument(services.fileStore, MANUAL);

    await openDocument(services, REPLACED_MANUAL);

    expect(services.documents.openLocalDocument).not.toHaveBeenCalled();
  });

  it('removes the record of a download whose file is missing', async () => {
    await downloadDocument(services.fileStore, MANUAL);
    services.fileStore.files.clear();

    await openDocument(services, MANUAL);

    expect(useDownloadStore.getState().documents).toEqual([]);
  });

  it('shares the copy when no app opens it', async () => {
    await downloadDocument(services.fileStore, MANUAL);
    services.documents.openLocalDocument.mockRejectedValue(new Error('no activity handles the intent'));

    await openDocument(services, MANUAL);

    expect(services.sharing.shareFile).toHaveBeenCalledWith(MANUAL_URI, {
      mimeType: 'application/pdf',
      title: 'Forklift manual',
    });
  });

  it('downloads and shares the document when no app opens its link', async () => {
    services.documents.openRemoteDocument.mockRejectedValue(new Error('unable to open URL'));

    await openDocument(services, MANUAL);

    expect(services.sharing.shareFile).toHaveBeenCalledWith(MANUAL_URI, expect.anything());
  });
});
