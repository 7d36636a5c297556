import { selectRows } from '../../src/database/sql.ts';
import { createPoll } from '../../src/modules/polls/admin-polls.service.ts';
import { createPost } from '../../src/modules/posts/admin-posts.service.ts';
import { likePost } from '../../src/modules/posts/likes.service.ts';
import { confirmPost, sendReminder } from '../../src/modules/reach/must-reads.service.ts';
import { upsertPostViews } from '../../src/modules/reach/views.repository.ts';
import { getFullHour } from './full-hour.ts';
import type { DemoTagName, DemoUsername } from './people.ts';
import type { Seeder } from './seeder.ts';

interface DemoAnnouncement {
  title: string;
  body: string;
  dayOffset: number;
  tagNames?: DemoTagName[];
  pinDayOffset?: number;
  scheduleDayOffset?: number;
  /** The people who have not confirmed. Setting it makes the post must-read. */
  unconfirmedUsernames?: DemoUsername[];
  isUrgent?: boolean;
  isReminded?: boolean;
}

const ANNOUNCEMENTS: DemoAnnouncement[] = [
  {
    title: 'New fire exits',
    body: 'Building work closes the east stairwell at every site from Monday.\n\nIf the alarm sounds, leave by the two new exits beside the canteen and the loading docks, and meet at the visitor car park. Please walk the route once during your next shift.',
    dayOffset: -2.6,
    pinDayOffset: 9,
    unconfirmedUsernames: [
      'sam',
      'alex',
      'noor',
      'priya',
      'chloe',
      'hugo',
      'liam',
      'nikos',
      'zoe',
      'marco',
      'theo',
    ],
  },
  {
    title: 'Do not use forklifts 4 and 7',
    body: 'The maker has recalled the brake units of forklifts 4 and 7. Both are locked and tagged in bay C until a technician has replaced the parts.\n\nAsk your shift lead for a spare.',
    dayOffset: -1.6,
    tagNames: ['Logistics'],
    isUrgent: true,
    isReminded: true,
    unconfirmedUsernames: ['sam', 'felix', 'nikos', 'yusuf'],
  },
  {
    title: 'Our updated code of conduct',
    body: 'We have rewritten the code of conduct in plainer words. Two things are new: gifts worth more than a lunch must be declared, and you can raise a concern with the People team without giving your name.',
    dayOffset: -9.4,
    unconfirmedUsernames: ['hugo', 'omar'],
  },
  {
    title: 'Shuttle times during the roadworks',
    body: 'Until the bridge reopens, the shuttle leaves the station ten minutes earlier: at 5:20, 13:20 and 21:20.',
    dayOffset: -6.4,
    tagNames: ['Region South'],
    pinDayOffset: 16,
  },
  {
    title: 'Approving overtime',
    body: "From this month, managers approve their team's overtime by noon on Monday. Anything later is paid with the following month's salary.",
    dayOffset: -12.4,
    tagNames: ['Manager'],
    pinDayOffset: 4,
    unconfirmedUsernames: [],
  },
  {
    title: 'Payday moves to Thursday this month',
    body: 'Friday is a bank holiday, so salaries arrive a day early. Please hand in your overtime by Monday noon.',
    dayOffset: -0.4,
    scheduleDayOffset: 2,
  },
];

async function seedAnnouncement(seeder: Seeder, announcement: DemoAnnouncement): Promise<void> {
  const { dayOffset, tagNames = [], pinDayOffset, scheduleDayOffset, unconfirmedUsernames } = announcement;
  const { id } = await seeder.runAs('lia', dayOffset, (context) =>
    createPost(context, {
      type: 'text',
      status: 'published',
      title: announcement.title,
      body: announcement.body,
      tagIds: seeder.getTagIds(tagNames),
      isEmployeesOnly: false,
      isMustRead: unconfirmedUsernames !== undefined,
      isUrgent: announcement.isUrgent,
      pinnedUntil: pinDayOffset ? seeder.getInstant(pinDayOffset) : null,
      scheduledAt: scheduleDayOffset ? getFullHour(seeder, scheduleDayOffset) : null,
      shouldNotify: dayOffset > -3,
    }),
  );
  if (!unconfirmedUsernames) {
    return;
  }

  const readers = seeder.getAudience(tagNames).filter((username) => !unconfirmedUsernames.includes(username));
  await Promise.all(
    readers.map((username, index) =>
      seeder.runAs(username, dayOffset + (index + 1) * 0.023, async (context) => {
        await confirmPost(context, id);
        if (index % 3 === 2) {
          await likePost(context, id);
        }
      }),
    ),
  );
  if (announcement.isReminded) {
    await seeder.runAs('lia', -0.2, (context) => sendReminder(context, id));
  }
}

/** Most people have seen each post, and half of those have opened it. Whoever reacted has done both. */
async function seedViews(seeder: Seeder): Promise<void> {
  const { database, now } = seeder.createActorContext('lia');
  const posts = await selectRows<{ id: string; reactorIds: string[] | null }>(
    database,
    `SELECT id, (SELECT JSON_ARRAYAGG(user_id) FROM (SELECT user_id FROM likes WHERE post_id = posts.id
       UNION SELECT user_id FROM comments WHERE post_id = posts.id) AS reactors) AS reactorIds
     FROM posts ORDER BY body`,
  );

  for (const [memberIndex, username] of seeder.getAudience([]).entries()) {
    const userId = seeder.createActorContext(username).actor.id;
    const getPostIds = (period: number, count: number) =>
      posts
        .filter((post, index) => (index + memberIndex) % period < count || post.reactorIds?.includes(userId))
        .map((post) => post.id);
    const views = { seenPostIds: getPostIds(5, 4), openedPostIds: getPostIds(5, 2) };
    await upsertPostViews(database, userId, views, now);
  }
}

export async function seedReach(seeder: Seeder): Promise<void> {
  for (const announcement of ANNOUNCEMENTS) {
    await seedAnnouncement(seeder, announcement);
  }
  await seeder.runAs('lia', -0.5, (context) =>
    createPoll(context, {
      question: 'Which dish should join the canteen menu?',
      options: ['Vegetable curry', 'Fish tacos', 'Lentil lasagne'],
      status: 'published',
      scheduledAt: getFullHour(seeder, 3),
      closesAt: getFullHour(seeder, 8),
      tagIds: [],
      isEmployeesOnly: true,
    }),
  );
  await seedViews(seeder);
}
