import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import Toast from 'react-native-toast-message';
import { initializeI18n } from '@/i18n/i18n';
import { ServicesContext } from '@/services/services';
import { getRequests, mockApi } from '../../../test/api-mock';
import { createFakeServices } from '../../../test/fakes/services';
import { buildMedia } from '../../../test/fixtures/media';
import { useConvertingFileCount } from './use-media-picker';
import { useUploads } from './use-uploads';

const PHOTO = { uri: 'file:///photo.jpg', fileName: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: 1_000 };
const UPLOAD_RESPONSE = { status: 200, body: JSON.stringify(buildMedia({ fileId: 'uploaded' })) };

function renderUploads() {
  const services = createFakeServices();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  return { uploadFile: services.fileTransfer.uploadFile, ...renderHook(() => useUploads(), { wrapper }) };
}

beforeEach(async () => {
  useConvertingFileCount.setState(0);
  await initializeI18n();
  mockApi('post', '/files/upload-url', {
    fileId: 'uploaded',
    uploadUrl: '/uploads/uploaded?signature=first',
  });
});

describe('useUploads', () => {
  it('is incomplete while picked photos are being converted', () => {
    useConvertingFileCount.setState(2);

    const { result } = renderUploads();

    expect(result.current.checkComplete()).toBe(false);
  });

  it.each([
    {
      file: { ...PHOTO, fileName: 'clip.mp4', mimeType: 'video/mp4', sizeBytes: 209_715_201 },
      expectedMessage: 'clip.mp4 is over 200\u00a0MB',
    },
    {
      file: { ...PHOTO, fileName: 'plan.pdf', mimeType: 'application/pdf', sizeBytes: 20_971_521 },
      expectedMessage: 'plan.pdf is over 20\u00a0MB',
    },
  ])('refuses a file before sending it: $expectedMessage', async ({ file, expectedMessage }) => {
    const showToast = jest.spyOn(Toast, 'show');
    const { result } = renderUploads();

    await act(async () => result.current.addFiles([file]));

    expect(showToast).toHaveBeenLastCalledWith(expect.objectContaining({ text1: expectedMessage }));
    expect(getRequests('post', '/files/upload-url')).toEqual([]);
  });

  it('reports progress', async () => {
    const { result, uploadFile } = renderUploads();
    uploadFile.mockImplementation((_uri, _url, { onProgress }) => new Promise(() => onProgress(0.64)));

    await act(async () => result.current.addFiles([PHOTO]));

    await waitFor(() => expect(result.current.items).toMatchObject([{ status: 'uploading', percent: 64 }]));
  });

  it('aborts the transfer when its item is removed', async () => {
    const { result, uploadFile } = renderUploads();
    uploadFile.mockReturnValue(new Promise(() => {}));
    await act(async () => result.current.addFiles([PHOTO]));

    await act(async () => result.current.items.forEach(({ key }) => result.current.removeItem(key)));

    expect(uploadFile.mock.calls[0][2].signal.aborted).toBe(true);
  });

  it('sends a failed file again', async () => {
    const { result, uploadFile } = renderUploads();
    uploadFile.mockRejectedValueOnce(new Error('connection reset')).mockResolvedValue(UPLOAD_RESPONSE);
    await act(async () => result.current.addFiles([PHOTO]));

    await act(async () => result.current.items.forEach(result.current.retryItem));

    await waitFor(() => expect(result.current.fileIds).toEqual(['uploaded']));
  });
});
