import { describe, expect, it } from 'vitest';
import { createSnippet, highlightMatches } from './matching.ts';

describe('highlightMatches', () => {
  it('marks the original spelling of a match', () => {
    expect(highlightMatches('Große Ação', ['gross', 'acao'])).toEqual([
      { text: 'Groß', isMatch: true },
      { text: 'e ', isMatch: false },
      { text: 'Ação', isMatch: true },
    ]);
  });

  it('keeps its position after an emoji', () => {
    expect(highlightMatches('🎉 HR', ['hr'])).toEqual([
      { text: '🎉 ', isMatch: false },
      { text: 'HR', isMatch: true },
    ]);
  });
});

describe('createSnippet', () => {
  it('starts at a word shortly before the first match', () => {
    const text = 'From Monday all drivers of the southern region park behind the canteen.';

    expect(createSnippet(text, ['canteen'])).toBe('…region park behind the canteen.');
  });

  it('cuts a text without spaces by length', () => {
    const text = `${'一'.repeat(50)}安全${'二'.repeat(200)}`;

    expect(createSnippet(text, ['安全'])).toBe(`…${'一'.repeat(30)}安全${'二'.repeat(108)}…`);
  });

  it('starts at the beginning of a text without a match', () => {
    expect(createSnippet('Gate B\n\nis open', ['safety'])).toBe('Gate B is open');
  });
});
