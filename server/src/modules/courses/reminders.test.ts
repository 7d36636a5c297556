import { describe, expect, it } from 'vitest';
import { completeLessons, createCourse } from '../../../test/factories/courses.ts';
import { createMember, createTag } from '../../../test/factories/members.ts';
import { clock, dependencies, runDueJobs } from '../../../test/test-server.ts';
import { createContext } from '../../context.ts';
import { selectRows } from '../../database/sql.ts';
import { queueDueDateReminders } from './reminders.service.ts';

/** Creates a course that is due on 20 March at noon for its one member. */
async function createDueCourse() {
  const tagIds = [(await createTag('South')).id];
  return {
    tagIds,
    member: await createMember({ tagIds }),
    course: await createCourse({ tagIds, dueDayCount: 10 }),
  };
}

function queueRemindersAt(instant: string): Promise<void> {
  clock.setTime(instant);
  return queueDueDateReminders(createContext(dependencies));
}

async function getQueuedReminders() {
  const rows = await selectRows<{ payload: object }>(
    dependencies.pool,
    "SELECT payload FROM jobs WHERE payload->>'$.kind' = 'course_due' ORDER BY id",
  );
  return rows.map((row) => row.payload);
}

describe('due date reminder job', () => {
  it("puts the reminder in the member's inbox", async () => {
    const { member } = await createDueCourse();
    clock.setTime('2027-03-17T12:00:00Z');

    await runDueJobs();

    const response = await member.client.get('/notifications');
    expect(response.body.items).toContainEqual(expect.objectContaining({ kind: 'course_due' }));
  });
});

describe('queueDueDateReminders', () => {
  it('reminds the audience three days before the due date', async () => {
    const { member, course } = await createDueCourse();

    await queueRemindersAt('2027-03-17T12:00:00Z');

    expect(await getQueuedReminders()).toEqual([
      { kind: 'course_due', contentId: course.id, userId: member.id },
    ]);
  });

  it.each([
    ['earlier than three days before', '2027-03-17T11:59:59Z'],
    ['after', '2027-03-20T12:00:01Z'],
  ])('reminds nobody %s the due date', async (_, instant) => {
    await createDueCourse();

    await queueRemindersAt(instant);

    expect(await getQueuedReminders()).toEqual([]);
  });

  it('reminds a member once over concurrent and later runs', async () => {
    await createDueCourse();

    await Promise.all([queueRemindersAt('2027-03-17T12:00:00Z'), queueRemindersAt('2027-03-17T12:00:00Z')]);
    await queueRemindersAt('2027-03-18T12:00:00Z');

    expect(await getQueuedReminders()).toHaveLength(1);
  });

  it('does not remind a member who has finished', async () => {
    const { member, course } = await createDueCourse();
    await completeLessons(member, course.lessonIds);

    await queueRemindersAt('2027-03-17T12:00:00Z');

    expect(await getQueuedReminders()).toEqual([]);
  });

  it('reminds a new hire by their own due date', async () => {
    const { tagIds } = await createDueCourse();
    clock.setTime('2027-05-01T12:00:00Z');
    const newHire = await createMember({ tagIds });

    await queueRemindersAt('2027-05-08T12:00:00Z');

    expect(await getQueuedReminders()).toMatchObject([{ userId: newHire.id }]);
  });
});
