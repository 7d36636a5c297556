import type { ActorContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import { presentMemberAudience } from '../content/content.presenter.ts';
import { presentMedia } from '../media/media.presenter.ts';
import { presentCertificate } from './certificates.service.ts';
import { presentModule, presentProgress } from './courses.presenter.ts';
import { selectCoursePage, selectVisibleCourses, type MemberCourseRow } from './courses.repository.ts';
import type { Course, CoursesQuery, CourseSummary, ModuleSummary } from './courses.schemas.ts';
import { selectMemberModules } from './modules.repository.ts';

function hasSteps({ lessons, quiz }: ModuleSummary): boolean {
  return lessons.length > 0 || quiz !== null;
}

function presentCourseSummary(context: ActorContext, row: MemberCourseRow): CourseSummary {
  const { actor } = context;
  const cover = row.cover && presentMedia(context, row.cover);
  const certificate =
    row.certificateId === null
      ? null
      : presentCertificate(context, { ...row, id: row.certificateId, userId: actor.id, courseId: row.id });
  // `replaceModules` wrote the outline from this type, and the response's schema checks it.
  const modules = JSON.parse(row.outline) as ModuleSummary[];
  return {
    id: row.id,
    title: row.title,
    description: row.description,
    status: row.status,
    passScore: row.passScore,
    publishedAt: row.publishedAt,
    dueAt: row.dueAt,
    cover,
    coverUrl: cover?.url ?? null,
    modules: modules.filter(hasSteps),
    progress: presentProgress(row, certificate?.issuedAt ?? null),
    certificate,
    ...presentMemberAudience(actor, row),
  };
}

export async function listCourses(context: ActorContext, query: CoursesQuery): Promise<Page<CourseSummary>> {
  const { database, actor } = context;
  const pageRows = await selectCoursePage(database, actor, query);
  const { items, nextCursor } = buildPage(pageRows, query.limit, (row) => [row.priority, row.id]);
  const ids = items.map((row) => row.id);

  const rows = await selectVisibleCourses(database, actor.id, ids);
  rows.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
  return { items: rows.map((row) => presentCourseSummary(context, row)), nextCursor };
}

export async function getCourse(context: ActorContext, id: string): Promise<Course> {
  const [row] = await selectVisibleCourses(context.database, context.actor.id, [id]);
  const course = presentCourseSummary(context, requireFound(row, 'course', id));

  const modules = (await selectMemberModules(context.database, id)).filter(hasSteps);
  return {
    ...course,
    modules: modules.map((module, index) => presentModule(context, module, index)),
  };
}
