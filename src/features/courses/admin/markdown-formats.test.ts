import { applyMarkdownFormat } from './markdown-formats';

describe('applyMarkdownFormat', () => {
  it("keeps a selection's trailing space outside the bold markers", () => {
    const input = { text: 'Lift with your legs', selection: { start: 0, end: 5 } };

    expect(applyMarkdownFormat(input, 'bold', 'sample').text).toBe('**Lift** with your legs');
  });

  it('inserts and selects the sample when nothing is selected', () => {
    const input = { text: 'See ', selection: { start: 4, end: 4 } };

    expect(applyMarkdownFormat(input, 'link', 'this')).toEqual({
      text: 'See [this](https://)',
      selection: { start: 5, end: 9 },
    });
  });

  it('turns every line that the selection touches into a list item', () => {
    const input = { text: 'Wear:\nHelmet\nGloves\nDone', selection: { start: 8, end: 15 } };

    expect(applyMarkdownFormat(input, 'list', 'sample').text).toBe('Wear:\n- Helmet\n- Gloves\nDone');
  });

  it('starts a heading on an empty line', () => {
    const input = { text: 'Intro\n', selection: { start: 6, end: 6 } };

    expect(applyMarkdownFormat(input, 'heading', 'Title')).toEqual({
      text: 'Intro\n## Title',
      selection: { start: 9, end: 14 },
    });
  });
});
