import { File } from 'expo-file-system';
import { fileStore } from './file-store';

const PATH = ['downloads', 'item', 'Manual #2 (final).pdf'];

/** jest-expo gives expo-file-system an in-memory disk. Only the network part is replaced here. */
function mockDownload(text: string, error?: Error) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    const file = new File(destination.uri);
    file.write(text);
    if (error) {
      throw error;
    }
    return file;
  });
}

beforeEach(() => fileStore.deleteDirectory([]));

describe('fileStore', () => {
  it('stores a download under its path', async () => {
    mockDownload('complete');

    await fileStore.downloadFile('https://api/media/1', PATH);

    expect(await fileStore.readText(PATH)).toBe('complete');
  });

  it('keeps the previous file when a download fails part-way', async () => {
    await fileStore.writeText(PATH, 'previous');
    mockDownload('part', new Error('connection reset'));

    await fileStore.downloadFile('https://api/media/1', PATH).catch(() => undefined);

    expect(await fileStore.readText(PATH)).toBe('previous');
  });

  it('keeps the previous text when a write fails part-way', async () => {
    await fileStore.writeText(PATH, 'previous');
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
      this.write('part');
      throw new Error('no space left on device');
    });

    await fileStore.writeText(PATH, 'partial text').catch(() => undefined);

    expect(await fileStore.readText(PATH)).toBe('previous');
  });

  it('deletes every file for the empty path', async () => {
    await fileStore.writeText(PATH, 'content');

    await fileStore.deleteDirectory([]);

    expect(await fileStore.getFileUri(PATH)).toBeNull();
  });
});
