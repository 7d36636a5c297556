import { getDocumentAsync } from 'expo-document-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { documents } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ size: 512, contentUri: uri.replace('file://', 'content://provider') })),
}));

const PICKED_ASSET = { uri: 'file:///cache/1.pdf', name: 'Manual.pdf', lastModified: 0 };

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('pickDocuments', () => {
  it('describes a picked file', async () => {
    const assets = [{ ...PICKED_ASSET, mimeType: 'application/pdf', size: 2_048 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    expect(await documents.pickDocuments({ allowsMultiple: true })).toEqual([
      { uri: 'file:///cache/1.pdf', fileName: 'Manual.pdf', mimeType: 'application/pdf', sizeBytes: 2_048 },
    ]);
  });

  it('supplies a type and a size that the provider omits', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [PICKED_ASSET] });

    expect(await documents.pickDocuments({ allowsMultiple: false })).toMatchObject([
      { mimeType: 'application/octet-stream', sizeBytes: 512 },
    ]);
  });

  it('returns no files when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pickDocuments({ allowsMultiple: true })).toEqual([]);
  });
});

describe('openRemoteDocument', () => {
  it('passes the link to the system', async () => {
    await documents.openRemoteDocument('https://api.example.com/media/1');

    expect(openURL).toHaveBeenCalledWith('https://api.example.com/media/1');
  });
});

describe('openLocalDocument', () => {
  it('grants the viewer read access to a content URI on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await documents.openLocalDocument('file:///Manual.pdf', 'application/pdf');

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://provider/Manual.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });

  it('passes the file URI to the system on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await documents.openLocalDocument('file:///Manual.pdf', 'application/pdf');

    expect(openURL).toHaveBeenCalledWith('file:///Manual.pdf');
  });
});
