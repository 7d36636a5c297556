import { t } from 'i18next';
import { LIMITS } from '@/api/limits';

const EMAIL_PATTERN = /^[^\s@"(),:;<>[\\\]]+@([^\s@"(),:;<>[\\\].]+\.)+[^\s@"(),:;<>[\\\].]{2,}$/;
const PHONE_PATTERN = /^[ ()+./-]*\d[\d ()+./-]*$/;

/** For a `FormTextField` that takes an e-mail address. */
export const EMAIL_FIELD_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
  characterLimit: LIMITS.emailLength,
  validate: (text: string) => (EMAIL_PATTERN.test(text) ? undefined : t('members.invalidEmail')),
} as const;

/** iOS wraps a number from the contacts or from autofill in direction marks and uses non-breaking separators. */
export function normalizePhone(text: string): string {
  return text
    .replace(/[\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** For a `FormTextField` that takes a phone number. Pass its value through `normalizePhone` before saving. */
export const PHONE_FIELD_PROPS = {
  keyboardType: 'phone-pad',
  autoComplete: 'tel',
  characterLimit: LIMITS.phoneLength,
  validate: (text: string) =>
    PHONE_PATTERN.test(normalizePhone(text)) ? undefined : t('members.invalidPhone'),
} as const;
