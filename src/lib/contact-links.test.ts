import { openURL } from 'expo-linking';
import { openMailApp, openPhoneApp } from './contact-links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

describe('openMailApp', () => {
  it('encodes the characters that would start a header', () => {
    openMailApp('sam?bcc=lee@example.com');

    expect(openURL).toHaveBeenLastCalledWith('mailto:sam%3Fbcc%3Dlee@example.com');
  });
});

describe('openPhoneApp', () => {
  it('leaves out the separators', () => {
    openPhoneApp('+55 (11) 5555-0100');

    expect(openURL).toHaveBeenLastCalledWith('tel:+551155550100');
  });
});
