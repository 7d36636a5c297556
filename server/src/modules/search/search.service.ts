import type { ActorContext } from '../../context.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import { presentContentFiles } from '../content/content.presenter.ts';
import { getVisibleFileItems } from '../files/files.service.ts';
import { presentName } from '../members/person.ts';
import { createSnippet, highlightMatches, parseTerms } from './matching.ts';
import { selectSearchResults, type SearchResultRow } from './search.repository.ts';
import {
  searchKindSchema,
  type SearchGroup,
  type SearchResult,
  type SearchResultsQuery,
} from './search.schemas.ts';

const GROUP_SIZE = 3;

async function presentResults(
  context: ActorContext,
  rows: SearchResultRow[],
  terms: string[],
): Promise<SearchResult[]> {
  const fileItemIds = rows.filter((row) => row.kind === 'file_item').map((row) => row.id);
  const fileItems = fileItemIds.length > 0 ? await getVisibleFileItems(context, fileItemIds) : [];

  return rows.map((row) => {
    const text = [row.body, ...(row.labels ?? [])].filter(Boolean).join(' · ');
    return {
      ...row,
      title: highlightMatches(row.title ?? '', terms),
      snippet: highlightMatches(createSnippet(text, terms), terms),
      authorName: row.authorName && presentName(context, row.authorName),
      isYearly: Boolean(row.isYearly),
      thumbnail: presentContentFiles(context, row.files).find((media) => media.blurhash !== null) ?? null,
      fileItem: fileItems.find((fileItem) => fileItem.id === row.id) ?? null,
    };
  });
}

/** Returns the newest results of each kind that has any. */
export async function searchContent(context: ActorContext, text: string): Promise<SearchGroup[]> {
  const kinds = searchKindSchema.options;
  const terms = parseTerms(text);
  const criteria = { kinds, terms, cursor: undefined, limit: GROUP_SIZE };
  const rows = await selectSearchResults(context.database, context.actor.id, criteria);
  const results = await presentResults(context, rows, terms);

  return kinds
    .map((kind) => {
      const items = results.filter((result) => result.kind === kind);
      return { kind, items: items.slice(0, GROUP_SIZE), hasMore: items.length > GROUP_SIZE };
    })
    .filter((group) => group.items.length > 0);
}

export async function listSearchResults(
  context: ActorContext,
  { text, kind, cursor, limit }: SearchResultsQuery,
): Promise<Page<SearchResult>> {
  const terms = parseTerms(text);
  const criteria = { kinds: [kind], terms, cursor, limit };
  const rows = await selectSearchResults(context.database, context.actor.id, criteria);
  const page = buildPage(rows, limit, (row) => [row.publishedAt, row.id]);
  return { ...page, items: await presentResults(context, page.items, terms) };
}
