import type { TextSegment } from './search.schemas.ts';

const SNIPPET_LENGTH = 140;
const SNIPPET_CONTEXT_LENGTH = 30;

// The accents of Latin, Greek and Cyrillic. The marks of Thai or Hindi are vowels, and stay.
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

// Characters that Unicode does not decompose, with what people type for them.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

function foldCharacter(character: string): string {
  const folded = character.normalize('NFKD').toLowerCase().replace(ACCENT_PATTERN, '');
  return REPLACEMENTS[folded] ?? folded;
}

/** Removes case and accents. `search_entries` stores its output, so a change here needs those rows rebuilt. */
export function foldText(text: string): string {
  return Array.from(text, foldCharacter).join('');
}

/** Returns the folded words of a search, all of which a result must contain. */
export function parseTerms(searchText: string): string[] {
  return [...new Set(foldText(searchText).split(/\s+/).filter(Boolean))];
}

/** Returns the indexes of the characters that belong to an occurrence of a term. */
function findMatchIndexes(characters: string[], terms: string[]): Set<number> {
  const foldedCharacters = characters.map(foldCharacter);
  const foldedText = foldedCharacters.join('');
  const indexesByOffset = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );
  const matchIndexes = new Set<number>();
  for (const term of terms) {
    for (
      let offset = foldedText.indexOf(term);
      offset >= 0;
      offset = foldedText.indexOf(term, offset + term.length)
    ) {
      indexesByOffset.slice(offset, offset + term.length).forEach((index) => matchIndexes.add(index));
    }
  }
  return matchIndexes;
}

function splitCharacters(text: string): string[] {
  return [...text.normalize('NFC').replace(/\s+/g, ' ').trim()];
}

/** Splits `text` into runs that do and do not match a term. */
export function highlightMatches(text: string, terms: string[]): TextSegment[] {
  const characters = splitCharacters(text);
  const matchIndexes = findMatchIndexes(characters, terms);
  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = matchIndexes.has(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  });
  return segments;
}

/** Returns the part of `text` around its first match, or else its beginning. */
export function createSnippet(text: string, terms: string[]): string {
  const characters = splitCharacters(text);
  const matchIndexes = findMatchIndexes(characters, terms);
  const matchIndex = characters.findIndex((_, index) => matchIndexes.has(index));

  let startIndex = Math.max(0, matchIndex - SNIPPET_CONTEXT_LENGTH);
  const spaceIndex = characters.indexOf(' ', startIndex - 1);
  if (startIndex > 0 && spaceIndex >= 0 && spaceIndex < matchIndex) {
    startIndex = spaceIndex + 1;
  }
  const endIndex = startIndex + SNIPPET_LENGTH;
  const excerpt = characters.slice(startIndex, endIndex).join('');
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < characters.length ? '…' : ''}`;
}
