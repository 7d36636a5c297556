// Each generator yields a header and then one record per row.
import type { Context } from '../../context.ts';
import type { InstantPageQuery, NamePageQuery } from '../../http/pagination.ts';
import type { Role } from '../../lib/schemas.ts';
import type { Report, ReportQuery, ReportState } from '../courses/report.schemas.ts';
import { getCourseReport, listReportMembers } from '../courses/report.service.ts';
import { selectUsers } from '../members/admin-members.repository.ts';
import type { UserRow } from '../members/members.repository.ts';
import { selectConfirmations, type MustReadPost } from '../reach/confirmations.repository.ts';
import { requireMustRead } from '../reach/must-reads.service.ts';
import { presentRedemption } from '../rewards/redemptions.presenter.ts';
import { selectAdminRedemptions } from '../rewards/redemptions.repository.ts';
import { formatBirthday, formatTagCells, protectDigits, TAG_HEADERS, type Cell } from './cells.ts';
import { selectExportableUsers } from './exports.repository.ts';
import type { ExportSource, SourceOfKind } from './exports.schemas.ts';

const BATCH_SIZE = 1_000;
const IMPORT_HEADERS = ['Email', 'Name', 'Kind', 'Phone', 'Birthday', ...TAG_HEADERS];
const TEMPLATE_RECORDS = [
  IMPORT_HEADERS,
  [
    'ana.silva@company.example',
    'Ana Silva',
    'employee',
    '+1 202 555 0100',
    '14 Mar',
    'Logistics',
    'South',
    'Driver',
    '',
  ],
  ['ben.okafor@company.example', 'Ben Okafor', 'partner', '', '', 'Sales', 'North | South', '', 'New depot'],
];
const ROLE_LABELS: Record<Role, string> = { member: 'Member', admin: 'Admin', superadmin: 'Super admin' };
const STATE_LABELS: Record<ReportState, string> = {
  not_started: 'Not started',
  in_progress: 'In progress',
  overdue: 'Overdue',
  completed: 'Completed',
};

/** Reads a list to its end, one statement per batch, so that a slow download holds no connection. */
async function* readBatches<Row, Cursor>(
  selectBatch: (page: { cursor: Cursor | undefined; limit: number }) => Promise<Row[]>,
  getCursor: (row: Row) => Cursor,
): AsyncGenerator<Row[]> {
  let cursor: Cursor | undefined;
  do {
    const rows = await selectBatch({ cursor, limit: BATCH_SIZE });
    const lastRow = rows.length >= BATCH_SIZE ? rows.at(-1) : undefined;
    cursor = lastRow && getCursor(lastRow);
    yield rows;
  } while (cursor);
}

function getNameCursor({ name, id }: { name: string; id: string }): [string, string] {
  return [name, id];
}

/** Pairs each row with its member's account, and leaves out the rows of deleted accounts. */
async function* joinUsers<Row extends { id: string }>(
  { database }: Context,
  batches: AsyncIterable<Row[]>,
): AsyncGenerator<[Row, UserRow]> {
  for await (const rows of batches) {
    const usersById = await selectExportableUsers(
      database,
      rows.map((row) => row.id),
    );
    for (const row of rows) {
      const user = usersById.get(row.id);
      if (user) {
        yield [row, user];
      }
    }
  }
}

function describeAccountState({ isActive, lastSignedInAt, invitedAt }: UserRow): string {
  if (!isActive) {
    return 'Deactivated';
  }
  if (lastSignedInAt) {
    return 'Active';
  }
  return invitedAt ? 'Invited' : 'Not invited';
}

async function* generateMembers({ database }: Context, { filters }: SourceOfKind<'members'>) {
  yield [...IMPORT_HEADERS, 'Access', 'Status', 'Points', 'Last sign-in'];
  const batches = readBatches(
    (page: NamePageQuery) => selectUsers(database, { ...filters, ...page }),
    getNameCursor,
  );
  for await (const users of batches) {
    yield* users.map((user) => [
      user.email,
      user.name,
      user.kind,
      protectDigits(user.phone),
      formatBirthday(user),
      ...formatTagCells(user),
      ROLE_LABELS[user.role],
      describeAccountState(user),
      user.pointBalance,
      user.lastSignedInAt,
    ]);
  }
}

async function* generateCourseReport(context: Context, { courseId, quizzes }: Report, filters: ReportQuery) {
  yield [
    'Name',
    'Email',
    'Kind',
    ...TAG_HEADERS,
    'Status',
    'Progress (%)',
    'Average quiz score (%)',
    ...quizzes.map((quiz) => `Quiz: ${quiz.moduleTitle} (%)`),
    'Due',
    'Last activity',
    'Completed',
    'Certificate code',
  ];

  const batches = readBatches(
    async (page: NamePageQuery) =>
      (await listReportMembers(context, courseId, { ...filters, ...page })).items,
    getNameCursor,
  );
  for await (const [member, user] of joinUsers(context, batches)) {
    yield [
      user.name,
      user.email,
      user.kind,
      ...formatTagCells(user),
      STATE_LABELS[member.state],
      member.percent,
      member.averageQuizScore,
      ...quizzes.map(({ id }) => member.quizScores.find(({ quizId }) => quizId === id)?.score ?? null),
      member.dueAt,
      member.lastActivityAt,
      member.completedAt,
      protectDigits(member.certificateCode),
    ];
  }
}

async function* generateConfirmations(
  context: Context,
  post: MustReadPost,
  filters: SourceOfKind<'confirmations'>['filters'],
) {
  yield ['Name', 'Email', 'Kind', ...TAG_HEADERS, 'Confirmed', 'Confirmed at'];
  // A member who confirms during the download would otherwise be in both lists.
  const writtenUserIds = new Set<string>();
  for (const isConfirmed of [false, true]) {
    const batches = readBatches(
      (page: NamePageQuery) =>
        selectConfirmations(context.database, post, { ...filters, ...page, isConfirmed }),
      getNameCursor,
    );
    for await (const [{ confirmedAt }, user] of joinUsers(context, batches)) {
      if (!writtenUserIds.has(user.id)) {
        writtenUserIds.add(user.id);
        yield [
          user.name,
          user.email,
          user.kind,
          ...formatTagCells(user),
          isConfirmed ? 'Yes' : 'No',
          confirmedAt,
        ];
      }
    }
  }
}

async function* generateRedemptions(context: Context, { filters }: SourceOfKind<'redemptions'>) {
  yield [
    'Requested',
    'Item',
    'Points',
    'Status',
    'Name',
    'Email',
    'Phone',
    'Member note',
    'Admin note',
    'Closed',
  ];
  const batches = readBatches(
    (page: InstantPageQuery) => selectAdminRedemptions(context.database, { ...filters, ...page }),
    ({ id, createdAt, closedAt }): [Date, string] => [
      filters.status === 'closed' && closedAt ? closedAt : createdAt,
      id,
    ],
  );
  for await (const rows of batches) {
    yield* rows.map((row) => [
      row.createdAt,
      row.itemName,
      row.cost,
      row.status,
      row.member.name,
      row.memberEmail,
      protectDigits(row.memberPhone),
      row.memberNote,
      presentRedemption(context, row).note,
      row.closedAt,
    ]);
  }
}

/** Loads the source's course or post first, since an error inside a generator can only abort the download. */
export async function generateRecords(
  context: Context,
  source: ExportSource,
): Promise<AsyncIterable<Cell[]> | Iterable<Cell[]>> {
  switch (source.kind) {
    case 'members':
      return generateMembers(context, source);
    case 'course_report': {
      const report = await getCourseReport(context, source.courseId, source.filters);
      return generateCourseReport(context, report, source.filters);
    }
    case 'confirmations':
      return generateConfirmations(context, await requireMustRead(context, source.postId), source.filters);
    case 'redemptions':
      return generateRedemptions(context, source);
    case 'import_template':
      return TEMPLATE_RECORDS;
  }
}
