import { dismissReports, removeComment } from '../../src/modules/moderation/admin-moderation.service.ts';
import type { ReportReason } from '../../src/modules/moderation/moderation.schemas.ts';
import { blockCommentAuthor, reportComment } from '../../src/modules/moderation/moderation.service.ts';
import { createPost, updatePost } from '../../src/modules/posts/admin-posts.service.ts';
import { createComment } from '../../src/modules/posts/comments.service.ts';
import type { DemoUsername } from './people.ts';
import type { Seeder } from './seeder.ts';

const POST_DAY_OFFSET = -6.4;

interface DemoComment {
  author: DemoUsername;
  dayOffset: number;
  text: string;
  reports?: [DemoUsername, ReportReason][];
  outcome?: 'removed' | 'dismissed';
  blocker?: DemoUsername;
}

const DEMO_COMMENTS: DemoComment[] = [
  { author: 'grace', dayOffset: -6.3, text: 'Count me in for the Hillcrest route.' },
  {
    author: 'pablo',
    dayOffset: -5.2,
    text: 'Anyone but Theo. He drives like my grandmother.',
    reports: [['theo', 'harassment']],
    outcome: 'removed',
  },
  {
    author: 'liam',
    dayOffset: -2.6,
    text: 'The coast sites are always the last to get these things.',
    reports: [['wen', 'other']],
    outcome: 'dismissed',
  },
  {
    author: 'zoe',
    dayOffset: -1.4,
    text: 'Why share a ride? I am selling my scooter, half price this week only. Message me!',
    reports: [
      ['sam', 'spam'],
      ['uma', 'spam'],
      ['keiko', 'other'],
    ],
    blocker: 'sam',
  },
  {
    author: 'nikos',
    dayOffset: -0.4,
    text: 'Ask Hugo, he lives right next to the depot at 14 Harbour Lane. His number is 202 555 0115.',
    reports: [['hugo', 'confidential']],
  },
];

async function seedComment(seeder: Seeder, postId: string, comment: DemoComment): Promise<void> {
  const { author, dayOffset, text, reports = [], outcome, blocker } = comment;
  const { id } = await seeder.runAs(author, dayOffset, (context) => createComment(context, postId, text));
  for (const [username, reason] of reports) {
    await seeder.runAs(username, dayOffset + 0.05, (context) => reportComment(context, id, reason));
  }
  if (blocker) {
    await seeder.runAs(blocker, dayOffset + 0.05, (context) => blockCommentAuthor(context, id));
  }
  if (outcome) {
    const reviewComment = outcome === 'removed' ? removeComment : dismissReports;
    await seeder.runAs<unknown>('lia', dayOffset + 0.1, (context) => reviewComment(context, id));
  }
}

async function publishPost(seeder: Seeder, dayOffset: number, title: string, body: string): Promise<string> {
  const audience = { tagIds: [], isEmployeesOnly: false };
  const { id } = await seeder.runAs('nadia', dayOffset, (context) =>
    createPost(context, { type: 'text', status: 'published', title, body, shouldNotify: false, ...audience }),
  );
  return id;
}

export async function seedModeration(seeder: Seeder): Promise<void> {
  const postId = await publishPost(
    seeder,
    POST_DAY_OFFSET,
    'Share a ride to work',
    'Cars with two or more people get the spaces next to the entrance from next month. Find your car pool here.',
  );
  for (const comment of DEMO_COMMENTS) {
    await seedComment(seeder, postId, comment);
  }

  const closedPostId = await publishPost(
    seeder,
    -6.8,
    'Pay reviews start next week',
    'Your manager will invite you to a conversation. Please bring questions about your own pay to the People team.',
  );
  await seeder.runAs('elena', -6.7, (context) =>
    createComment(context, closedPostId, 'Good to know, thanks.'),
  );
  await seeder.runAs('nadia', -6.6, (context) =>
    updatePost(context, closedPostId, { areCommentsEnabled: false }),
  );
}
