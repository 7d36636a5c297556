import type { Test } from 'supertest';
import type { Audience, ContentKind } from '../src/modules/content/content.schemas.ts';
import type { SearchKind } from '../src/modules/search/search.schemas.ts';
import { requireSuccess } from './client.ts';
import { createCommemorativeDate, createEvent } from './factories/calendar.ts';
import { createQuizCourse, submitQuiz } from './factories/courses.ts';
import { createDocument, createGallery } from './factories/files.ts';
import { uploadImage } from './factories/media.ts';
import { createAdmin, type TestMember } from './factories/members.ts';
import { getInbox, getPushes, queueEvent } from './factories/notifications.ts';
import { createPoll, sendVote } from './factories/polls.ts';
import { createPost } from './factories/posts.ts';
import { createRaffle } from './factories/raffles.ts';
import { createMustRead } from './factories/reach.ts';

/** Returns whether one path shows the item to the member, or lets them act on it. */
type PathCheck = (member: TestMember) => Promise<boolean>;

interface ContentType {
  name: string;
  kind: ContentKind;
  /** Publishes the test's only item and returns every path to it. The paths are tried in order. */
  publish: (
    audience: Audience & { scheduledAt?: string },
  ) => Promise<{ id: string; paths: Record<string, PathCheck> }>;
}

/** Hidden content must give the 404 of missing content, so any other refusal fails the test. */
export function checkAccess(sendRequest: (member: TestMember) => Test): PathCheck {
  return async (member) => {
    const response = await sendRequest(member);
    if (!response.ok && response.status !== 404) {
      throw new Error(`status is ${response.status}, expected success or 404: ${response.text}`);
    }
    return response.ok;
  };
}

export function checkRead(path: string): PathCheck {
  return checkAccess(({ client }) => client.get(path));
}

export function checkListing(path: string, expectedText: string): PathCheck {
  return async ({ client }) => JSON.stringify(await requireSuccess(client.get(path))).includes(expectedText);
}

function checkLookup(path: string, id: string): PathCheck {
  return async ({ client }) => (await requireSuccess(client.post(path, { ids: [id] }))).items.length > 0;
}

function buildSearchPaths(kind: SearchKind, text: string, id: string): Record<string, PathCheck> {
  return {
    search: checkListing(`/search?text=${text}`, `"kind":"${kind}"`),
    'search results': checkListing(`/search/results?kind=${kind}&text=${text}`, id),
  };
}

function checkSummaryCount(field: string): PathCheck {
  return async ({ client }) => (await requireSuccess(client.get('/me/summary')))[field] > 0;
}

const NOTIFICATION_PATHS: Record<string, PathCheck> = {
  push: async (member) => (await getPushes()).some((push) => push.data.userId === member.id),
  inbox: async (member) => (await getInbox(member)).length > 0,
  'unread count': checkSummaryCount('unreadNotificationCount'),
};

async function uploadImageId(): Promise<string> {
  return (await uploadImage(await createAdmin())).fileId;
}

function buildCalendarPaths(id: string): Record<string, PathCheck> {
  return {
    'calendar month': checkListing('/calendar?month=2027-03', id),
    'direct id': checkRead(`/events/${id}`),
    lookup: checkLookup('/events/lookup', id),
    ...buildSearchPaths('event', 'picnic', id),
  };
}

function buildFileItemPaths({
  id,
  media,
}: Awaited<ReturnType<typeof createDocument>>): Record<string, PathCheck> {
  return {
    'directory name': checkListing('/file-directories', 'Shared'),
    list: checkListing('/file-items?directoryName=Shared', id),
    'recent items': checkListing('/recent-file-items', id),
    'direct id': checkRead(`/file-items/${id}`),
    lookup: checkLookup('/file-items/lookup', id),
    ...buildSearchPaths('file_item', 'depot', id),
    'file link': checkRead(`/files/${media[0]?.fileId}/link`),
  };
}

export const CONTENT_TYPES: ContentType[] = [
  {
    name: 'post',
    kind: 'post',
    async publish(audience) {
      const fileId = await uploadImageId();
      const { id } = await createPost({ type: 'photo', fileIds: [fileId], ...audience });
      const paths = {
        feed: checkListing('/feed', id),
        ...buildSearchPaths('post', 'hello', id),
        'direct id': checkRead(`/posts/${id}`),
        comments: checkRead(`/posts/${id}/comments`),
        like: checkAccess(({ client }) => client.post(`/posts/${id}/like`)),
        unlike: checkAccess(({ client }) => client.delete(`/posts/${id}/like`)),
        comment: checkAccess(({ client }) => client.post(`/posts/${id}/comments`, { text: 'Hello' })),
        'file link': checkRead(`/files/${fileId}/link`),
        ...NOTIFICATION_PATHS,
      };
      return { id, paths };
    },
  },
  {
    name: 'pinned must-read post',
    kind: 'post',
    async publish(audience) {
      const { id } = await createMustRead({ pinnedUntil: '2027-03-20T12:00:00Z', ...audience });
      const paths = {
        'pinned row': checkListing('/me/summary', id),
        'must-read count': checkSummaryCount('mustReadCount'),
        'must-read list': checkListing('/me/must-reads', id),
        ...NOTIFICATION_PATHS,
        confirmation: checkAccess(({ client }) => client.post(`/posts/${id}/confirm`, {})),
      };
      return { id, paths };
    },
  },
  {
    name: 'poll',
    kind: 'poll',
    async publish(audience) {
      const poll = await createPoll(audience);
      const paths = {
        feed: checkListing('/feed', poll.id),
        ...buildSearchPaths('poll', 'meet', poll.id),
        'direct id': checkRead(`/polls/${poll.id}`),
        vote: checkAccess((member) => sendVote(member, poll)),
        ...NOTIFICATION_PATHS,
      };
      return { id: poll.id, paths };
    },
  },
  {
    name: 'raffle',
    kind: 'raffle',
    async publish(audience) {
      const imageFileId = await uploadImageId();
      const { id } = await createRaffle({ imageFileId, ...audience });
      const paths = {
        list: checkListing('/raffles', id),
        'open list': checkListing('/raffles?phase=open', id),
        'open count': checkSummaryCount('openRaffleCount'),
        'direct id': checkRead(`/raffles/${id}`),
        entry: checkAccess(({ client }) => client.post(`/raffles/${id}/enter`)),
        'file link': checkRead(`/files/${imageFileId}/link`),
        ...NOTIFICATION_PATHS,
      };
      return { id, paths };
    },
  },
  {
    name: 'course',
    kind: 'course',
    async publish(audience) {
      const coverFileId = await uploadImageId();
      const { course, quiz } = await createQuizCourse(1, { coverFileId, ...audience });
      const paths = {
        list: checkListing('/courses', course.id),
        ...buildSearchPaths('course', 'lesson', course.id),
        'id list': checkListing('/me/course-ids', course.id),
        'direct id': checkRead(`/courses/${course.id}`),
        quiz: checkRead(`/quizzes/${quiz.id}`),
        'lesson completion': checkAccess(({ client }) =>
          client.post(`/lessons/${course.lessonIds[0]}/complete`),
        ),
        'quiz attempt': checkAccess((member) => submitQuiz(member, quiz, 0)),
        'file link': checkRead(`/files/${coverFileId}/link`),
        ...NOTIFICATION_PATHS,
      };
      return { id: course.id, paths };
    },
  },
  {
    name: 'event',
    kind: 'event',
    async publish(audience) {
      const { id } = await createEvent({ title: 'Picnic', ...audience });
      await queueEvent({ kind: 'event_moved', contentId: id });
      return { id, paths: { ...buildCalendarPaths(id), ...NOTIFICATION_PATHS } };
    },
  },
  {
    name: 'commemorative date',
    kind: 'event',
    async publish(audience) {
      const { id } = await createCommemorativeDate({
        title: 'Picnic day',
        date: '2026-03-20',
        isYearly: true,
        ...audience,
      });
      return { id, paths: buildCalendarPaths(id) };
    },
  },
  {
    name: 'document',
    kind: 'file_item',
    async publish(audience) {
      const item = await createDocument({ title: 'Depot map', directoryName: 'Shared', ...audience });
      return { id: item.id, paths: buildFileItemPaths(item) };
    },
  },
  {
    name: 'gallery',
    kind: 'file_item',
    async publish(audience) {
      const item = await createGallery(1, { title: 'Depot tour', directoryName: 'Shared', ...audience });
      return { id: item.id, paths: buildFileItemPaths(item) };
    },
  },
];

export async function getOpenPaths(member: TestMember, paths: Record<string, PathCheck>): Promise<string[]> {
  const openPaths = [];
  for (const [name, isOpen] of Object.entries(paths)) {
    if (await isOpen(member)) {
      openPaths.push(name);
    }
  }
  return openPaths;
}
