import { initializeI18n } from '@/i18n/i18n';
import { EMAIL_FIELD_PROPS, normalizePhone, PHONE_FIELD_PROPS } from './contact-fields';

beforeAll(initializeI18n);

describe('the e-mail field', () => {
  it.each(['First.Last@Example.com', 'josé+crew@mail.example.co'])('accepts %s', (email) => {
    expect(EMAIL_FIELD_PROPS.validate(email)).toBeUndefined();
  });

  it.each(['sam', 'sam@example', 'sam@example..com', 'a,b@example.com'])('refuses %s', (email) => {
    expect(EMAIL_FIELD_PROPS.validate(email)).toBe('Enter an address like name@company.com');
  });
});

describe('the phone field', () => {
  it.each(['call me', '+', '555 0100 ext'])('refuses %s', (phone) => {
    expect(PHONE_FIELD_PROPS.validate(phone)).toBe('Use only digits, spaces and + ( ) -');
  });

  it('removes the invisible characters of a number copied from iOS contacts', () => {
    expect(normalizePhone('\u202d+1\u00a0(202)\u00a0555\u20110100\u202c')).toBe('+1 (202) 555-0100');
  });
});
