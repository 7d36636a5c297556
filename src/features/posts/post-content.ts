import { t } from 'i18next';
import type { Post } from '@/api/posts.api';
import type { MustRead } from '@/api/reach.api';

const EXCERPT_LENGTH = 240;
const EXCERPT_LINE_COUNT = 5;

/** What is needed to draw a post, whether it is saved or only previewed. */
export type PostContent = Pick<
  Post,
  | 'type'
  | 'title'
  | 'body'
  | 'media'
  | 'linkUrl'
  | 'linkTitle'
  | 'author'
  | 'tagIds'
  | 'isEmployeesOnly'
  | 'publishedAt'
> & { mustRead: Pick<MustRead, 'isUrgent'> | null };

/** Returns the start of a text that is too long for a card, or undefined when all of it fits. */
export function findExcerpt(text: string): string | undefined {
  const firstLines = text.split('\n', EXCERPT_LINE_COUNT).join('\n');
  const codePoints = [...firstLines];
  if (codePoints.length > EXCERPT_LENGTH) {
    // Drops the last word, which may be cut, unless the text has no spaces near its end.
    return codePoints
      .slice(0, EXCERPT_LENGTH)
      .join('')
      .replace(/\s+\S{0,30}$/, '');
  }
  return firstLines === text ? undefined : firstLines.trimEnd();
}

/** Names a post in one line. */
export function getPostLabel({ title, body, linkTitle, type }: PostContent): string {
  return title || (findExcerpt(body) ?? body).replace(/\s+/g, ' ') || linkTitle || t(`posts.types.${type}`);
}
