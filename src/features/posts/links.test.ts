import { parseLinkUrl, splitTextByUrls } from './links';

describe('parseLinkUrl', () => {
  it.each([
    [' https://example.com/a?b=1 ', 'https://example.com/a?b=1'],
    ['example.com/news', 'https://example.com/news'],
    ['example.com:8080', 'https://example.com:8080/'],
    ['HTTP://intranet/page', 'http://intranet/page'],
  ])('reads "%s" as %s', (input, expectedUrl) => {
    expect(parseLinkUrl(input)).toBe(expectedUrl);
  });

  it.each(['', 'news', 'two words.com', 'https://', 'javascript:alert(1)', 'file:///manual.pdf'])(
    'refuses "%s"',
    (input) => {
      expect(parseLinkUrl(input)).toBeUndefined();
    },
  );

  it('refuses an address of more than 2,000 characters', () => {
    expect(parseLinkUrl(`https://example.com/${'a'.repeat(2_000)}`)).toBeUndefined();
  });
});

describe('splitTextByUrls', () => {
  it("leaves a sentence's punctuation out of the address", () => {
    expect(splitTextByUrls('See (https://example.com/a.pdf).')).toEqual([
      { text: 'See (', isUrl: false },
      { text: 'https://example.com/a.pdf', isUrl: true },
      { text: ').', isUrl: false },
    ]);
  });

  it('keeps a closing parenthesis that belongs to the address', () => {
    expect(splitTextByUrls('https://example.com/wiki/Pallet_(transport).')).toEqual([
      { text: 'https://example.com/wiki/Pallet_(transport)', isUrl: true },
      { text: '.', isUrl: false },
    ]);
  });

  it('links no other scheme', () => {
    expect(splitTextByUrls('javascript:alert(1)')).toEqual([{ text: 'javascript:alert(1)', isUrl: false }]);
  });
});
