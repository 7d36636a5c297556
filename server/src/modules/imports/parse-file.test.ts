import { describe, expect, it } from 'vitest';
import { parseDate } from './birthdays.ts';
import { surveyFile } from './survey-file.ts';

async function parseRows(content: string | Buffer) {
  const rows = [];
  for await (const row of (await surveyFile(Buffer.from(content))).rows) {
    rows.push(row);
  }
  return rows;
}

describe('reading a file', () => {
  it.each([
    ['commas', 'Email,Name,Region\nana@example.com,"Silva; Şule 李",South\n'],
    ['a BOM, semicolons and CRLF', '\uFEFFEmail;Name;Region\r\nana@example.com;"Silva; Şule 李";South\r\n'],
    ['tabs and an empty cell', 'Email\tPhone\tName\tRegion\nana@example.com\t\tSilva; Şule 李\tSouth'],
    ['CR line ends', 'Email,Name,Region\rana@example.com,Silva; Şule 李,South\r'],
    [
      'header case, spaces and order',
      ' REGION , e-mail address,Full  Name\n South , ANA@example.com , "Silva; Şule 李" ',
    ],
    ['extra columns', 'Id,Address,Email,Name,Region,,\n7,1 Main St,ana@example.com,Silva; Şule 李,South,,'],
    ['empty rows', '\n\nEmail,Name,Region\n,,\n\nana@example.com,Silva; Şule 李,South\n , ,\n'],
    ['a title', 'Staff, "March\nEmail\n\nEmail;Name;Region\nana@example.com;"Silva; Şule 李";South'],
    ['first and last names', 'Email,First name,Last name,Region\nana@example.com,Silva;,Şule 李,South'],
    ['Portuguese headers', 'E-mail,Nome,Região\nana@example.com,Silva; Şule 李,South'],
    ['Spanish headers', 'Correo,Nombre,Apellidos,Región\nana@example.com,Silva;,Şule 李,South'],
    ['decomposed accents', 'Email,Name,Region\nana@example.com,Silva;\u00A0S\u0327ule 李,South'],
  ])('reads a file with %s', async (_description, text) => {
    const rows = await parseRows(text);

    expect(rows).toMatchObject([
      { email: 'ana@example.com', name: 'Silva; Şule 李', tagCells: { region: 'South' }, problems: [] },
    ]);
  });

  it.each([
    ['Colaborador', 'employee'],
    ['parceiro', 'partner'],
    ['Empleado', 'employee'],
    ['externo', 'partner'],
  ])('reads the kind %s as %s', async (text, kind) => {
    expect(await parseRows(`Email,Tipo\nana@example.com,${text}`)).toMatchObject([{ kind, problems: [] }]);
  });

  it('keeps characters whole throughout a long file', async () => {
    const rows = await parseRows(`Email,Name\n${'a@example.com,李😀李😀李😀李😀李😀李😀\n'.repeat(3_000)}`);

    expect(new Set(rows.map((row) => row.name))).toEqual(new Set(['李😀李😀李😀李😀李😀李😀']));
  });

  it('numbers each row by the line on which it starts', async () => {
    const rows = await parseRows(
      'Title\r\nEmail,Notes\r\n\r\na@example.com,"one\r\ntwo"\r\nb@example.com,\r\n',
    );

    expect(rows.map((row) => row.lineNumber)).toEqual([4, 6]);
  });

  it.each([
    ['Windows-1252 text', Buffer.from('Email,Name\na@example.com,José', 'latin1'), 'import_not_utf8'],
    ['UTF-16 text', Buffer.from('\uFEFFEmail,Name', 'utf16le'), 'import_not_utf8'],
    [
      'a Windows-1252 letter far into the file',
      Buffer.from(`Email\n${'\n'.repeat(40_000)}é`, 'latin1'),
      'import_not_utf8',
    ],
    ['an empty file', '', 'import_empty'],
    ['a header without rows', 'Email,Name\n', 'import_empty'],
    ['a file without a header', 'a@example.com,Ana', 'import_no_email_column'],
    ['a repeated column', 'Email,Name,name\na@example.com,A,B', 'import_duplicate_column'],
    ['50,001 rows', `Email\n${'a@example.com\n'.repeat(50_001)}`, 'import_too_many_rows'],
  ])('refuses %s', async (_description, content, code) => {
    await expect(parseRows(content)).rejects.toMatchObject({ code });
  });

  it('does not count empty rows or quoted line breaks towards the row limit', async () => {
    const rows = await parseRows(`Email,Notes\n${'a@example.com,"one\ntwo"\n,\n'.repeat(25_001)}`);

    expect(rows).toHaveLength(25_001);
  });

  it('names the line of text after a closing quotation mark', async () => {
    const text = 'Email,Name\na@example.com,Ana\nb@example.com,"Ben" Ito\nc@example.com,Cy\n';

    await expect(parseRows(text)).rejects.toMatchObject({ fieldErrors: { 'lines.3': expect.any(String) } });
  });

  it('names the line of a quotation mark that is never closed', async () => {
    const text = 'Email,Name\na@example.com,Ana\nb@example.com,"Ben\nc@example.com,Cy\n';

    await expect(parseRows(text)).rejects.toMatchObject({ fieldErrors: { 'lines.3': expect.any(String) } });
  });

  it.each([
    [',Ana,,,', { code: 'missing_email' }],
    ['ana@,Ana,,,', { code: 'invalid_email', value: 'ana@' }],
    [`a@example.com,${'x'.repeat(121)},,,`, { code: 'long_name' }],
    ['a@example.com,Jos\uFFFD,,,', { code: 'garbled_text' }],
    ['a@example.com,\u001B[32mAna,,,', { code: 'garbled_text' }],
    ['a@example.com,Ana,,,32936', { code: 'numeric_birthday' }],
    ['a@example.com,Ana,intern,,', { code: 'invalid_kind', value: 'intern' }],
    ['a@example.com,Ana,,5.51E+12,', { code: 'invalid_phone', value: '5.51E+12' }],
    ['a@example.com,Ana,,,Spring 1990', { code: 'invalid_birthday', value: 'Spring …' }],
    ['a@example.com,Silva, Ana,employee,,14 Mar', { code: 'extra_cells' }],
    ['a@example.com,"Ana,,,\nb@example.com,Ben",,,', { code: 'unclosed_quote' }],
  ])('finds the problem of the row %j', async (line, problem) => {
    const [row] = await parseRows(`Email,Name,Kind,Phone,Birthday\n${line}`);

    expect(row?.problems).toMatchObject([problem]);
  });

  it('refuses both rows of an address that has different values', async () => {
    const rows = await parseRows('Email,Name\na@example.com,Ana\nA@example.com,Anna');

    expect(rows.map((row) => row.problems)).toEqual([
      [{ code: 'duplicate_email', otherLineNumber: 3 }],
      [{ code: 'duplicate_email', otherLineNumber: 2 }],
    ]);
  });

  it('keeps the first of two identical rows', async () => {
    const rows = await parseRows('Email,Name\na@example.com,Ana\na@example.com,Ana');

    expect(rows.map((row) => row.problems.length)).toEqual([0, 1]);
  });
});

describe('parseDate', () => {
  it.each([
    '1990-03-04',
    '1990/3/4',
    '1990-03-04T00:00:00Z',
    '19900304',
    '--03-04',
    '1990年3月4日',
    '4 Mar',
    '04-Mar-90',
    '4th March 1990',
    'March 4, 1990',
    '4 de março de 1990',
  ])('reads %s as 4 March, without a year', (text) => {
    expect(parseDate(text)).toEqual({ first: 4, second: 3, isDayFirst: true });
  });

  it.each(['4/3', '04/03/1990', '4.3.90', '04-03-1990 00:00'])('leaves the order of %s open', (text) => {
    expect(parseDate(text)).toEqual({ first: 4, second: 3, isDayFirst: false });
  });

  it.each(['32936', '1990', '03/1990', 'March 1990'])('refuses %s', (text) => {
    expect(parseDate(text)).toBeUndefined();
  });
});
