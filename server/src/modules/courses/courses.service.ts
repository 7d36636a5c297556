import type { ActorContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import { presentMemberAudience } from '../content/content.presenter.ts';
import { presentMedia } from '../media/media.presenter.ts';
import { selectCourseCertificates } from './certificates.repository.ts';
import { presentCertificate } from './certificates.service.ts';
import { presentModule, presentProgress } from './courses.presenter.ts';
import { selectCoursePage, selectVisibleCourses } from './courses.repository.ts';
import type { Course, CoursesQuery, CourseSummary, ModuleSummary } from './courses.schemas.ts';
import { selectCourseOutlines, selectMemberModules } from './modules.repository.ts';

function hasSteps({ lessons, quiz }: ModuleSummary): boolean {
  return lessons.length > 0 || quiz !== null;
}

/** Returns those of the courses that the actor may see, in the order of `ids` and without their modules. */
async function getVisibleCourses(context: ActorContext, ids: string[]): Promise<Omit<Course, 'modules'>[]> {
  const { database, actor } = context;
  const rows = await selectVisibleCourses(database, actor.id, ids);
  const certificates = await selectCourseCertificates(database, actor.id, ids);
  return rows
    .toSorted((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))
    .map((row) => {
      const certificate = certificates.find(({ courseId }) => courseId === row.id);
      const cover = row.cover && presentMedia(context, row.cover);
      return {
        ...row,
        ...presentMemberAudience(actor, row),
        cover,
        coverUrl: cover?.url ?? null,
        progress: presentProgress(row, certificate?.issuedAt ?? null),
        certificate: certificate ? presentCertificate(context, certificate) : null,
      };
    });
}

export async function listCourses(context: ActorContext, query: CoursesQuery): Promise<Page<CourseSummary>> {
  const rows = await selectCoursePage(context.database, context.actor, query);
  const { items, nextCursor } = buildPage(rows, query.limit, (row) => [row.priority, row.id]);
  const ids = items.map((row) => row.id);

  const courses = await getVisibleCourses(context, ids);
  const outlinesById = await selectCourseOutlines(context.database, ids);
  return {
    items: courses.map((course) => ({
      ...course,
      modules: (outlinesById.get(course.id) ?? []).filter(hasSteps),
    })),
    nextCursor,
  };
}

export async function getCourse(context: ActorContext, id: string): Promise<Course> {
  const [visibleCourse] = await getVisibleCourses(context, [id]);
  const course = requireFound(visibleCourse, 'course', id);

  const modules = (await selectMemberModules(context.database, id)).filter(hasSteps);
  return {
    ...course,
    modules: modules.map((module, index) => presentModule(context, module, index)),
  };
}
