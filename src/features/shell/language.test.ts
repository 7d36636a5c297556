import { t } from 'i18next';
import { AppState } from 'react-native';
import { initializeI18n } from '@/i18n/i18n';
import { formatDate, formatNumber, formatTime, formatTimeAgo } from '@/lib/format';
import { usePreferencesStore, type LanguagePreference } from '@/stores/preferences-store';
import { applyLanguagePreference, watchLanguage } from './language';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
  getCalendars: () => [{ uses24hourClock: null }],
}));

function setPhoneLanguages(languageTags: string[]): void {
  jest
    .requireMock('expo-localization')
    .getLocales.mockReturnValue(languageTags.map((languageTag) => ({ languageTag })));
}

async function applySettings(languageTags: string[], language: LanguagePreference = 'system'): Promise<void> {
  setPhoneLanguages(languageTags);
  usePreferencesStore.setState({ language });
  await applyLanguagePreference();
}

beforeAll(initializeI18n);
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 14, 15, 30) }));

describe('the language', () => {
  it.each([
    [['pt-BR'], 'Salvar'],
    [['pt-PT'], 'Salvar'],
    [['es-419'], 'Guardar'],
    [['es'], 'Guardar'],
    [['fr-FR'], 'Save'],
    [['ca-ES', 'es-ES'], 'Guardar'],
    [['en-US', 'es-US'], 'Save'],
  ])('of a phone that prefers %j says "%s"', async (languageTags, expectedText) => {
    await applySettings(languageTags);

    expect(t('common.save')).toBe(expectedText);
  });

  it("is the member's choice, whatever the phone prefers", async () => {
    await applySettings(['pt-BR'], 'es');

    expect(t('common.save')).toBe('Guardar');
  });

  it('follows a change that the phone made while the app was in the background', async () => {
    await applySettings(['en-GB']);
    const stopWatching = watchLanguage();
    setPhoneLanguages(['pt-BR']);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    stopWatching();

    expect(t('common.save')).toBe('Salvar');
  });
});

describe('with Portuguese chosen on a US phone', () => {
  beforeEach(() => applySettings(['en-US'], 'pt-BR'));

  it('a date has Portuguese words', () => {
    expect(formatDate('2027-03-14')).toBe('14 de março');
  });

  it('a relative time has Portuguese words', () => {
    expect(formatTimeAgo(new Date(2027, 2, 14, 15, 25))).toBe('Há 5 min');
  });

  it("a time keeps the phone's 12-hour clock", () => {
    expect(formatTime(new Date())).toMatch(/^3:30\sPM$/);
  });

  it("a number keeps the phone's separators", () => {
    expect(formatNumber(1_234.5)).toBe('1,234.5');
  });
});

describe('on a German phone', () => {
  it("a date has English words in the region's order", async () => {
    await applySettings(['de-DE']);

    expect(formatDate('2027-03-14')).toBe('14 March');
  });
});
