import { ApiError } from '@/api/api-error';
import { initializeI18n } from '@/i18n/i18n';
import { describeRefusal } from './descriptions';

function createRefusal(code: string, path: string): ApiError {
  return new ApiError(400, { code, message: '', fieldErrors: { [path]: '' } });
}

beforeAll(initializeI18n);

describe('describeRefusal', () => {
  it('names the line of an unclosed quotation mark', () => {
    expect(describeRefusal(createRefusal('import_unclosed_quote', 'lines.12'))).toContain('Line 12 ');
  });

  it('names a repeated column', () => {
    expect(describeRefusal(createRefusal('import_duplicate_column', 'columns.role'))).toContain('“Job role”');
  });

  it('uses the common text for a failure that is not about the file', () => {
    expect(describeRefusal(new ApiError(null, { code: 'offline', message: '' }))).toBe("You're offline");
  });
});
