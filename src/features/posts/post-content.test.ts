import { findExcerpt } from './post-content';

describe('findExcerpt', () => {
  it('finds none for a text that fits', () => {
    expect(findExcerpt('a'.repeat(240))).toBeUndefined();
  });

  it('cuts after the fifth line', () => {
    expect(findExcerpt('1\n2\n3\n4\n5\n6')).toBe('1\n2\n3\n4\n5');
  });

  it('cuts between words', () => {
    expect(findExcerpt(`${'a'.repeat(235)} distribution`)).toBe('a'.repeat(235));
  });

  it('does not split a code point', () => {
    expect(findExcerpt('🎉'.repeat(241))).toBe('🎉'.repeat(240));
  });
});
