import { getDocumentType, getLocalFileName, suggestTitle } from './document';

describe('getLocalFileName', () => {
  it.each([
    ['Instruções 2027 (v2).pdf', 'Instruções 2027 (v2).pdf'],
    ['Plan 3/4: draft?.pdf', 'Plan 3_4_ draft_.pdf'],
    ['../manual.pdf', '_._manual.pdf'],
    ['..', '_.'],
    ['.pdf', '_.pdf'],
    ['README', 'README'],
  ])('stores %s as %s', (fileName, expectedName) => {
    expect(getLocalFileName({ fileName, mimeType: 'application/pdf' })).toBe(expectedName);
  });

  it('gives a converted picture the extension of its format', () => {
    expect(getLocalFileName({ fileName: 'Floor plan.png', mimeType: 'image/webp' })).toBe('Floor plan.webp');
  });

  it('cuts a name to 255 bytes and keeps its extension', () => {
    expect(getLocalFileName({ fileName: `${'手'.repeat(100)}.pdf`, mimeType: 'application/pdf' })).toBe(
      `${'手'.repeat(83)}.pdf`,
    );
  });
});

describe('getDocumentType', () => {
  it.each([
    ['application/vnd.openxmlformats-officedocument.wordprocessingml.document', 'word'],
    ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', 'spreadsheet'],
    ['application/vnd.openxmlformats-officedocument.presentationml.presentation', 'presentation'],
    ['text/csv', 'spreadsheet'],
    ['application/octet-stream', 'other'],
  ])('classifies %s as %s', (mimeType, expectedName) => {
    expect(getDocumentType(mimeType).name).toBe(expectedName);
  });
});

describe('suggestTitle', () => {
  it('drops the extension and the underscores', () => {
    expect(suggestTitle('Expense_guide_v1.2.pdf')).toBe('Expense guide v1.2');
  });

  it('cuts the title to 120 code points', () => {
    expect(suggestTitle(`${'😀'.repeat(130)}.pdf`)).toBe('😀'.repeat(120));
  });
});
