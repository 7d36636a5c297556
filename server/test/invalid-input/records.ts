import { createEvent } from '../factories/calendar.ts';
import { createQuizCourse } from '../factories/courses.ts';
import { createDocument } from '../factories/files.ts';
import { previewCsv } from '../factories/imports.ts';
import { uploadImage } from '../factories/media.ts';
import { createSuperadmin, createTag } from '../factories/members.ts';
import { createPoll } from '../factories/polls.ts';
import { createComment } from '../factories/posts.ts';
import { createRaffle } from '../factories/raffles.ts';
import { createMustRead } from '../factories/reach.ts';
import { createPendingRedemption, createStoreItem } from '../factories/rewards.ts';
import type { ExistingValues } from './requests.ts';

/** Creates a record of each kind, so that a request which passes validation goes on to the database. */
export async function createRecords(): Promise<ExistingValues> {
  const admin = await createSuperadmin();
  const [tag, post, poll, raffle, event, fileItem, item, redemption, { fileId }, { course, quiz }] =
    await Promise.all([
      createTag('South'),
      createMustRead(),
      createPoll(),
      createRaffle(),
      createEvent(),
      createDocument(),
      createStoreItem({ stock: 100 }),
      createPendingRedemption(),
      uploadImage(admin),
      createQuizCourse(1),
    ]);
  const userId = redemption.member.id;

  return {
    idsByCollection: {
      comments: (await createComment(redemption.member, post)).id,
      courses: course.id,
      events: event.id,
      'file-items': fileItem.id,
      files: fileId,
      imports: (await previewCsv(admin, 'email,name\nnoor@example.com,Noor')).id,
      lessons: String(course.lessonIds[0]),
      polls: poll.id,
      posts: post.id,
      quizzes: quiz.id,
      raffles: raffle.id,
      redemptions: redemption.id,
      'store-items': item.id,
      tags: tag.id,
      users: userId,
    },
    validValuesByName: {
      amount: 1,
      code: '123456',
      email: 'sam@example.com',
      endTime: '07:00',
      expectedCost: item.cost,
      fileIds: fileId,
      id: userId,
      ids: event.id,
      itemId: item.id,
      mimeType: 'image/jpeg',
      month: '2027-03',
      openedPostIds: post.id,
      optionId: poll.options[0]?.id,
      questionId: quiz.questions[0]?.id,
      seenPostIds: post.id,
      startTime: '22:00',
      tagId: tag.id,
      tagIds: tag.id,
      token: 'push-token',
      userId,
      userIds: userId,
    },
  };
}
