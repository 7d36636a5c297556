import type { ActorContext, Context } from '../../context.ts';
import { ConflictError, requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { findPublishBlockers } from '../../shared/publish-rules.ts';
import { presentAdminAudience } from '../content/content.presenter.ts';
import { createContent, lockContent, updateContent } from '../content/content.service.ts';
import { presentMedia } from '../media/media.presenter.ts';
import { requireAttachableFiles } from '../media/media.service.ts';
import { lockUsers } from '../members/members.repository.ts';
import { presentName } from '../members/person.ts';
import {
  findAdminCourse,
  insertCourse,
  selectAdminCourses,
  updateCourseRow,
  type AdminCourseRow,
} from './admin-courses.repository.ts';
import type {
  AdminCourse,
  AdminCoursesQuery,
  AdminCourseSummary,
  CreateCourseInput,
  UpdateCourseInput,
} from './admin-courses.schemas.ts';
import { presentLesson } from './courses.presenter.ts';
import { assignModuleIds } from './module-ids.ts';
import { replaceModules, selectAdminModules, type StoredModule } from './modules.repository.ts';
import { saveReachedPasses } from './progress.repository.ts';
import { completeFinishedMembersJobType } from './progress.service.ts';
import { assertPublishable } from './publish-blockers.ts';

function presentAdminCourse(context: Context, row: AdminCourseRow): AdminCourseSummary {
  return {
    ...row,
    ...presentAdminAudience(row),
    editorName: presentName(context, row.editorName),
    cover: row.cover && presentMedia(context, row.cover),
  };
}

/** Checks the cover and the lessons' files, and returns the ids of them all. */
async function requireCourseFiles(
  context: ActorContext,
  coverFileId: string | null,
  modules: StoredModule[],
): Promise<string[]> {
  const lessons = modules.flatMap((module) => module.lessons);
  const getLessonFileIds = (expectedKind: 'image' | 'video') =>
    lessons.flatMap(({ kind, fileId }) => (kind === expectedKind && fileId ? [fileId] : []));
  const fileGroups = [
    { fieldName: 'coverFileId', expectedKind: 'image', fileIds: coverFileId ? [coverFileId] : [] },
    { fieldName: 'modules', expectedKind: 'image', fileIds: getLessonFileIds('image') },
    { fieldName: 'modules', expectedKind: 'video', fileIds: getLessonFileIds('video') },
  ] satisfies Parameters<typeof requireAttachableFiles>[1][];

  for (const fileGroup of fileGroups) {
    await requireAttachableFiles(context, fileGroup);
  }
  return [...new Set(fileGroups.flatMap((fileGroup) => fileGroup.fileIds))];
}

export async function listAdminCourses(
  context: Context,
  query: AdminCoursesQuery,
): Promise<Page<AdminCourseSummary>> {
  const rows = await selectAdminCourses(context.database, query);
  const page = buildPage(rows, query.limit, (row) => [row.createdAt, row.id]);
  return mapPage(page, (row) => presentAdminCourse(context, row));
}

export async function getAdminCourse(context: Context, id: string): Promise<AdminCourse> {
  const row = requireFound(await findAdminCourse(context.database, id), 'course', id);
  const modules = await selectAdminModules(context.database, id);
  return {
    ...presentAdminCourse(context, row),
    modules: modules.map((module) => ({
      ...module,
      lessons: module.lessons.map((lesson) => presentLesson(context, lesson)),
    })),
    publishBlockers: findPublishBlockers(modules),
  };
}

export async function createCourse(context: ActorContext, input: CreateCourseInput): Promise<AdminCourse> {
  const modules = assignModuleIds(input.modules, []);
  if (input.status === 'published') {
    assertPublishable(modules);
  }
  const fileIds = await requireCourseFiles(context, input.coverFileId, modules);

  const id = await createContent(context, 'course', { ...input, fileIds });
  await insertCourse(context.database, id, { ...input, version: 1, editorId: context.actor.id });
  await replaceModules(context.database, id, modules);
  return getAdminCourse(context, id);
}

export async function updateCourse(
  context: ActorContext,
  id: string,
  input: UpdateCourseInput,
): Promise<AdminCourse> {
  const { database, actor, now } = context;
  await lockUsers(database, [actor.id]);
  await lockContent(context, 'course', id);
  const course = requireFound(await findAdminCourse(database, id), 'course', id);
  if (input.expectedVersion !== undefined && input.expectedVersion !== course.version) {
    throw new ConflictError({
      code: 'course_version_conflict',
      userMessage: `${course.editorName} saved this course after you opened it`,
      logMessage: `course ${id} has version ${course.version}, expected ${input.expectedVersion}`,
    });
  }

  const currentModules = await selectAdminModules(database, id);
  const modules = input.modules ? assignModuleIds(input.modules, currentModules) : currentModules;
  const {
    status = course.status,
    passScore = course.passScore,
    coverFileId = course.cover?.fileId ?? null,
  } = input;
  if (status === 'published') {
    assertPublishable(modules);
  }
  const fileIds = await requireCourseFiles(context, coverFileId, modules);

  await updateContent(context, 'course', id, { ...input, fileIds });
  await updateCourseRow(database, id, { ...input, version: course.version + 1, editorId: actor.id });
  await replaceModules(database, id, modules);
  if (status === 'published') {
    // A lower pass score or a removed step can leave members with nothing to do.
    if (passScore < course.passScore || course.status !== 'published') {
      await saveReachedPasses(database, id, passScore, now);
    }
    await enqueueJob(context, completeFinishedMembersJobType, { courseId: id });
  }
  return getAdminCourse(context, id);
}
