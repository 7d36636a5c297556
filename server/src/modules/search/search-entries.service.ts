import type { Context } from '../../context.ts';
import { foldText } from './matching.ts';
import { findSearchSource, replaceSearchEntry } from './search.repository.ts';

/** Copies an item's current texts to its search entry. The caller holds the item's lock. */
export async function updateSearchEntry({ database }: Context, contentId: string): Promise<void> {
  const source = await findSearchSource(database, contentId);
  if (source) {
    const texts = [source.title ?? '', source.body, ...(source.labels ?? [])];
    await replaceSearchEntry(database, source, foldText(texts.join('\n')));
  }
}
