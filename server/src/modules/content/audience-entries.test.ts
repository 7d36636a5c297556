import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { createEvent } from '../../../test/factories/calendar.ts';
import { buildModule, createCourse, editCourse } from '../../../test/factories/courses.ts';
import { createDocument } from '../../../test/factories/files.ts';
import { createAdmin, createMember, createTag, type TestMember } from '../../../test/factories/members.ts';

async function getTitles({ client }: TestMember, path: string): Promise<string[]> {
  const body = await requireSuccess<Partial<Record<'items' | 'events', { title: string }[]>>>(
    client.get(path),
  );
  return (body.items ?? body.events ?? []).map(({ title }) => title);
}

async function createTwoTagIds(): Promise<string[]> {
  return [(await createTag('North')).id, (await createTag('South')).id];
}

describe('lists that read audience entries', () => {
  it.each([
    ['/courses', createCourse],
    ['/calendar?month=2027-03', createEvent],
    ['/file-items', createDocument],
  ])('%s has an item once for a member who holds two of its tags', async (path, createItem) => {
    const tagIds = await createTwoTagIds();
    await createItem({ title: 'Shared', tagIds });

    expect(await getTitles(await createMember({ tagIds }), path)).toEqual(['Shared']);
  });

  it.each([
    ['/courses?limit=1', createCourse],
    ['/file-items?limit=1', createDocument],
  ])("%s fills a partner's page past newer employees-only items", async (path, createItem) => {
    await createItem({ title: 'Open' });
    await createItem({ isEmployeesOnly: true });
    await createItem({ isEmployeesOnly: true });

    expect(await getTitles(await createMember({ kind: 'partner' }), path)).toEqual(['Open']);
  });

  it('counts a course once for a member who holds two of its tags', async () => {
    const tagIds = await createTwoTagIds();
    await createCourse({ tagIds });

    const response = await (await createMember({ tagIds })).client.get('/me/performance');

    expect(response.body.courseCount).toBe(1);
  });

  it("merges the files of a member's tags, newest first", async () => {
    const tagIds = await createTwoTagIds();
    await createDocument({ title: 'First', tagIds: tagIds.slice(1) });
    await createDocument({ title: 'Second' });
    await createDocument({ title: 'Third', tagIds: tagIds.slice(0, 1) });

    expect(await getTitles(await createMember({ tagIds }), '/file-items')).toEqual([
      'Third',
      'Second',
      'First',
    ]);
  });

  it('lists an event in the month to which it is moved', async () => {
    const event = await createEvent();
    const { client } = await createAdmin();

    await requireSuccess(client.patch(`/admin/events/${event.id}`, { startsAt: '2027-05-20T10:00:00Z' }));

    expect(await getTitles(await createMember(), '/calendar?month=2027-05')).toEqual(['Open day']);
  });

  // March begins at 2027-02-28T10:00:00Z in the easternmost time zone.
  it.each(['2027-02-27T09:59:59Z', '2027-02-27T10:00:00Z', '2027-02-28T09:00:00Z'])(
    'lists an event that lasts from %s until the month begins',
    async (startsAt) => {
      await createEvent({ startsAt, endsAt: '2027-02-28T10:00:00Z' });

      expect(await getTitles(await createMember(), '/calendar?month=2027-03')).toEqual(['Open day']);
    },
  );

  it('moves a course to the top when it gets a due date', async () => {
    const course = await createCourse({ title: 'Older' });
    await createCourse({ title: 'Newer' });

    await editCourse(course, { dueDayCount: 5 });

    expect(await getTitles(await createMember(), '/courses')).toEqual(['Older', 'Newer']);
  });

  it("lists a course's outline as it was last saved", async () => {
    await editCourse(await createCourse(), { modules: [buildModule(1, 4)] });

    const response = await (await createMember()).client.get('/courses');

    expect(response.body.items).toMatchObject([
      {
        modules: [
          { title: 'Basics', lessons: [{ title: 'Lesson 1', kind: 'text' }], quiz: { questionCount: 4 } },
        ],
        progress: { stepCount: 2 },
      },
    ]);
  });
});
