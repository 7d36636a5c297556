import type { Context } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import { presentPerson } from '../members/person.ts';
import { findAdminCourse } from './admin-courses.repository.ts';
import { presentProgress } from './courses.presenter.ts';
import { selectMemberModules } from './modules.repository.ts';
import { countMembersByState, selectReportMembers, type ReportMemberRow } from './report.repository.ts';
import type { Report, ReportMember, ReportMembersQuery, ReportQuery, ReportState } from './report.schemas.ts';

export async function getCourseReport(
  { database, now }: Context,
  id: string,
  query: ReportQuery,
): Promise<Report> {
  const course = requireFound(await findAdminCourse(database, id), 'course', id);
  const modules = await selectMemberModules(database, id);
  const rows = await countMembersByState(database, id, query, now);

  const getCount = (state: ReportState) => rows.find((row) => row.state === state)?.memberCount ?? 0;
  return {
    ...course,
    courseId: id,
    quizzes: modules.flatMap(({ title, quiz }) => (quiz ? [{ id: quiz.id, moduleTitle: title }] : [])),
    memberCount: rows.reduce((sum, row) => sum + row.memberCount, 0),
    notStartedCount: getCount('not_started'),
    inProgressCount: getCount('in_progress'),
    overdueCount: getCount('overdue'),
    completedCount: getCount('completed'),
  };
}

function presentReportMember(context: Context, row: ReportMemberRow): ReportMember {
  const { percent, quizScores } = presentProgress(row, row.completedAt);
  const scoreSum = quizScores.reduce((sum, { score }) => sum + score, 0);
  return {
    ...row,
    ...presentPerson(context, row),
    percent,
    quizScores,
    averageQuizScore: quizScores.length > 0 ? Math.round(scoreSum / quizScores.length) : null,
  };
}

export async function listReportMembers(
  context: Context,
  id: string,
  query: ReportMembersQuery,
): Promise<Page<ReportMember>> {
  requireFound(await findAdminCourse(context.database, id), 'course', id);
  const rows = await selectReportMembers(context.database, id, query, context.now);
  const page = buildPage(rows, query.limit, (row) => [row.name, row.id]);
  return mapPage(page, (row) => presentReportMember(context, row));
}
