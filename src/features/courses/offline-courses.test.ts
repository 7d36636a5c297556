import { resetAccountStores } from '@/stores/account-store';
import { createFakeFileStore } from '../../../test/fakes/file-store';
import { buildCourse } from '../../../test/fixtures/courses';
import { buildMedia } from '../../../test/fixtures/media';
import { readOfflineCourse, saveOfflineCourse } from './offline-courses';

function buildCourseWithCover(fileId: string) {
  return buildCourse({ cover: buildMedia({ fileId }) });
}

beforeEach(resetAccountStores);

describe('saveOfflineCourse', () => {
  it('downloads an image once', async () => {
    const fileStore = createFakeFileStore();
    const downloadFile = jest.spyOn(fileStore, 'downloadFile');

    await saveOfflineCourse(fileStore, buildCourseWithCover('cover'));
    await saveOfflineCourse(fileStore, buildCourseWithCover('cover'));

    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  it('deletes an image that the course no longer uses', async () => {
    const fileStore = createFakeFileStore();
    await saveOfflineCourse(fileStore, buildCourseWithCover('old'));

    await saveOfflineCourse(fileStore, buildCourseWithCover('new'));

    expect([...fileStore.files.keys()]).toEqual(['courses/safety/course.json', 'courses/safety/new/display']);
  });

  it('keeps the text when an image fails', async () => {
    const fileStore = createFakeFileStore();
    jest.spyOn(fileStore, 'downloadFile').mockRejectedValue(new Error('connection reset'));

    await saveOfflineCourse(fileStore, buildCourseWithCover('cover'));

    expect(await readOfflineCourse(fileStore, 'safety')).toMatchObject({
      course: { title: 'Safety' },
      hasAllImages: false,
    });
  });

  it('leaves no file when the member signs out during a download', async () => {
    const fileStore = createFakeFileStore();
    jest.spyOn(fileStore, 'downloadFile').mockImplementation(async (url, path) => {
      resetAccountStores();
      await fileStore.deleteDirectory([]);
      await fileStore.writeText(path, url);
    });

    await saveOfflineCourse(fileStore, buildCourseWithCover('cover'));

    expect(fileStore.files.size).toBe(0);
  });
});

describe('readOfflineCourse', () => {
  it('returns null for a truncated file', async () => {
    const fileStore = createFakeFileStore();
    await saveOfflineCourse(fileStore, buildCourse());
    fileStore.files.set('courses/safety/course.json', '{"id":');

    expect(await readOfflineCourse(fileStore, 'safety')).toBeNull();
  });
});
