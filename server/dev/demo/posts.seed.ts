import { createPost, updatePost } from '../../src/modules/posts/admin-posts.service.ts';
import { createComment } from '../../src/modules/posts/comments.service.ts';
import { likePost } from '../../src/modules/posts/likes.service.ts';
import type { PostType } from '../../src/modules/posts/posts.schemas.ts';
import { uploadDemoClip } from './clip.ts';
import { DEMO_POSTS, type DemoPost } from './post-content.ts';
import { POST_ILLUSTRATIONS } from './post-illustrations.ts';
import type { Seeder } from './seeder.ts';

const DAYS_BETWEEN_COMMENTS = 0.015;

function getPostType({ link, hasVideo, illustrationNames = [] }: DemoPost): PostType {
  if (link) {
    return 'link';
  }
  if (hasVideo) {
    return 'video';
  }
  if (illustrationNames.length > 1) {
    return 'carousel';
  }
  return illustrationNames.length === 1 ? 'photo' : 'text';
}

async function uploadPostFiles(
  seeder: Seeder,
  { hasVideo, illustrationNames = [] }: DemoPost,
): Promise<string[]> {
  if (hasVideo) {
    return [await uploadDemoClip(seeder)];
  }
  return Promise.all(illustrationNames.map((name) => seeder.uploadIllustration(POST_ILLUSTRATIONS[name])));
}

async function seedReactions(seeder: Seeder, post: DemoPost, postId: string): Promise<void> {
  const { dayOffset, tagNames = [], likeCount = 0, comments = [] } = post;
  // The test logins come first in the audience. Taking its end leaves the newest posts for them to like.
  const audience = seeder
    .getAudience(tagNames)
    .filter(
      (username) => !post.isEmployeesOnly || seeder.createActorContext(username).actor.kind === 'employee',
    );
  const startIndex = dayOffset > -1.5 ? -likeCount : Math.floor(-dayOffset) % 3;
  const likers = likeCount > 0 ? audience.slice(startIndex).slice(0, likeCount) : [];
  await Promise.all(
    likers.map((username) =>
      seeder.runAs(username, dayOffset + 0.01, (context) => likePost(context, postId)),
    ),
  );
  for (const [index, [username, text]] of comments.entries()) {
    await seeder.runAs(username, dayOffset + (index + 1) * DAYS_BETWEEN_COMMENTS, (context) =>
      createComment(context, postId, text),
    );
  }
}

async function seedPost(seeder: Seeder, post: DemoPost): Promise<void> {
  const fileIds = await uploadPostFiles(seeder, post);
  const { id } = await seeder.runAs(post.author, post.dayOffset, (context) =>
    createPost(context, {
      type: getPostType(post),
      status: post.status === 'draft' ? 'draft' : 'published',
      title: post.title,
      body: post.body,
      fileIds,
      linkUrl: post.link?.url ?? null,
      linkTitle: post.link?.title ?? null,
      tagIds: seeder.getTagIds(post.tagNames ?? []),
      isEmployeesOnly: post.isEmployeesOnly ?? false,
      shouldNotify: post.dayOffset > -3,
    }),
  );
  await seedReactions(seeder, post, id);
  if (post.status === 'archived') {
    await seeder.runAs(post.author, post.dayOffset + 2, (context) =>
      updatePost(context, id, { status: 'archived' }),
    );
  }
}

export async function seedPosts(seeder: Seeder): Promise<void> {
  await Promise.all(DEMO_POSTS.map((post) => seedPost(seeder, post)));
}
