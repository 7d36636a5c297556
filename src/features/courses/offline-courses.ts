import type { Course } from '@/api/courses.api';
import { resolveMediaUrl, type Media } from '@/api/media.api';
import type { FileStore } from '@/services/file-store';
import { createAccountStore } from '@/stores/account-store';

interface IndexEntry {
  savedAt: number;
  imageFileIds: string[];
}

/** The opened courses by id. Their text and images are files, because async storage is small. */
const useOfflineCourseIndex = createAccountStore<Partial<Record<string, IndexEntry>>>('offline-courses', {});

interface OfflineCourse {
  course: Course;
  savedAt: number;
  imageUrisByFileId: Record<string, string | null>;
  hasAllImages: boolean;
}

const getCourseDirectory = (courseId: string) => ['courses', courseId];
const getTextPath = (courseId: string) => [...getCourseDirectory(courseId), 'course.json'];
// Each image has its own directory, since only directories can be deleted.
const getImageDirectory = (courseId: string, fileId: string) => [...getCourseDirectory(courseId), fileId];
const getImagePath = (courseId: string, fileId: string) => [
  ...getImageDirectory(courseId, fileId),
  'display',
];

export function getOfflineCourseIds(): string[] {
  return Object.keys(useOfflineCourseIndex.getState());
}

/** The cover, the lessons' images and the videos' posters. Only media with a picture have a blurhash. */
function listImages({ cover, modules }: Course): Media[] {
  const lessonMedia = modules.flatMap((module) => module.lessons.map((lesson) => lesson.media));
  return [cover, ...lessonMedia].flatMap((media) => (media?.blurhash ? [media] : []));
}

export async function deleteOfflineCourse(fileStore: FileStore, courseId: string): Promise<void> {
  useOfflineCourseIndex.setState(({ [courseId]: _entry, ...otherEntries }) => otherEntries, true);
  await fileStore.deleteDirectory(getCourseDirectory(courseId));
}

export async function saveOfflineCourse(fileStore: FileStore, course: Course): Promise<void> {
  const images = listImages(course);
  const imageFileIds = images.map((image) => image.fileId);
  const previousFileIds = useOfflineCourseIndex.getState()[course.id]?.imageFileIds ?? [];
  useOfflineCourseIndex.setState({ [course.id]: { savedAt: Date.now(), imageFileIds } });
  await fileStore.writeText(getTextPath(course.id), JSON.stringify(course));

  for (const fileId of previousFileIds.filter((id) => !imageFileIds.includes(id))) {
    await fileStore.deleteDirectory(getImageDirectory(course.id, fileId));
  }
  for (const { fileId, url } of images) {
    const path = getImagePath(course.id, fileId);
    if (!(await fileStore.getFileUri(path))) {
      // An image that fails is downloaded with the next save, and does not block the others.
      await fileStore.downloadFile(resolveMediaUrl(url, 'display'), path).catch(() => undefined);
    }
    // The member may have signed out or lost access during the download.
    if (!useOfflineCourseIndex.getState()[course.id]) {
      return fileStore.deleteDirectory(getCourseDirectory(course.id));
    }
  }
}

/** Returns null for a course that was never opened, and for a file that an interrupted write left incomplete. */
export async function readOfflineCourse(
  fileStore: FileStore,
  courseId: string,
): Promise<OfflineCourse | null> {
  const entry = useOfflineCourseIndex.getState()[courseId];
  if (!entry) {
    return null;
  }
  const course: Course | null = await fileStore
    .readText(getTextPath(courseId))
    .then((text) => JSON.parse(text ?? 'null'))
    .catch(() => null);
  const imageUris = await Promise.all(
    entry.imageFileIds.map(async (fileId) => [
      fileId,
      await fileStore.getFileUri(getImagePath(courseId, fileId)),
    ]),
  );
  return (
    course && {
      course,
      savedAt: entry.savedAt,
      imageUrisByFileId: Object.fromEntries(imageUris),
      hasAllImages: imageUris.every(([, uri]) => uri),
    }
  );
}

/** Returns the most recently opened course first. */
export async function readOfflineCourses(fileStore: FileStore): Promise<OfflineCourse[]> {
  const copies = await Promise.all(getOfflineCourseIds().map((id) => readOfflineCourse(fileStore, id)));
  return copies.filter((copy) => copy !== null).sort((first, second) => second.savedAt - first.savedAt);
}

/** Points the course's pictures at their copies on the phone. */
export function attachLocalImages(course: Course, { imageUrisByFileId }: OfflineCourse): Course {
  const attachUri = (media: Media | null) => media && { ...media, localUri: imageUrisByFileId[media.fileId] };
  return {
    ...course,
    cover: attachUri(course.cover),
    modules: course.modules.map((module) => ({
      ...module,
      lessons: module.lessons.map((lesson) => ({ ...lesson, media: attachUri(lesson.media) })),
    })),
  };
}
