import { ApiError } from '@/api/api-error';
import { initializeI18n } from '@/i18n/i18n';
import { describeUploadError } from './descriptions';

function createUploadError(code: string, path: string): ApiError {
  return new ApiError(400, { code, message: '', fieldErrors: { [path]: '' } });
}

beforeAll(initializeI18n);

describe('describeUploadError', () => {
  it('names the line of an unclosed quotation mark', () => {
    expect(describeUploadError(createUploadError('import_unclosed_quote', 'lines.12'))).toContain('Line 12 ');
  });

  it('names a repeated column', () => {
    expect(describeUploadError(createUploadError('import_duplicate_column', 'columns.role'))).toContain(
      '“Job role”',
    );
  });

  it('says that the preview may still arrive after a lost connection', () => {
    expect(describeUploadError(new ApiError(null, { code: 'network', message: '' }))).toContain(
      'its preview appears',
    );
  });

  it('uses the common text for a failure that is not about the file', () => {
    expect(describeUploadError(new ApiError(null, { code: 'offline', message: '' }))).toBe("You're offline");
  });
});
