import dayjs, { type ConfigType } from 'dayjs';
import { getCalendars, getLocales } from 'expo-localization';
import { t } from 'i18next';
import { getLanguageCode, type Language } from '@/i18n/languages';

const KILOBYTE = 1_024;
const MEGABYTE = 1_048_576;
const RELATIVE_DAY_LIMIT = 7;

/** Returns the phone's locale without regional preferences, as "en-US" for "en-US-u-mu-celsius". */
export function getLocale(): string {
  return getLocales()[0].languageTag.replace(/-u-.*/, '');
}

/** Returns the locale for dates with words: the app's language, with the conventions of the phone's region. */
function getWordLocale(language: Language): string {
  const locale = getLocale();
  const languageCode = getLanguageCode(language);
  if (languageCode === getLanguageCode(locale)) {
    return locale;
  }
  // On Xiaomi phones `regionCode` is a system property that need not be a valid subtag.
  const region = locale.match(/-([A-Z]{2}|\d{3})\b/)?.[1];
  return region ? `${languageCode}-${region}` : language;
}

// Constructing an Intl formatter is slow on Hermes, so each is built once.
function createFormats(language: Language) {
  return {
    locale: getLocale(),
    wordLocale: getWordLocale(language),
    numberFormat: new Intl.NumberFormat(getLocale(), { maximumFractionDigits: 1 }),
    dateFormatsByOptions: new Map<string, Intl.DateTimeFormat>(),
  };
}

let formats = createFormats('en');

export function resetFormats(language: Language): void {
  formats = createFormats(language);
}

export function formatNumber(value: number): string {
  // Most locales write a hyphen, which is narrower than the minus sign and than the plus beside it.
  return formats.numberFormat.format(value).replace('-', '−');
}

/** Returns, for example, "+5", "0" or "−180". */
export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}

/** Formats an instant, or a YYYY-MM-DD date as that day, in the phone's time zone. Names are in the app's language. */
export function formatDateParts(value: ConfigType, options: Intl.DateTimeFormatOptions): string {
  const { locale, wordLocale, dateFormatsByOptions } = formats;
  const hasWords = Boolean(options.month ?? options.weekday ?? options.dateStyle);
  const cacheKey = JSON.stringify(options);
  // The month grid and birthdays are Gregorian, also where the locale's default calendar is another.
  const format =
    dateFormatsByOptions.get(cacheKey) ??
    new Intl.DateTimeFormat(hasWords ? wordLocale : locale, { ...options, calendar: 'gregory' });
  dateFormatsByOptions.set(cacheKey, format);
  return format.format(dayjs(value).toDate());
}

/** Returns, for example, "14 March", with the year when it is not the current one. */
export function formatDate(value: ConfigType): string {
  const year = dayjs(value).isSame(dayjs(), 'year') ? undefined : 'numeric';
  return formatDateParts(value, { day: 'numeric', month: 'long', year });
}

/** Intl knows only the locale's clock, and not the phone's 24-hour switch. */
function getHourCycle(): Intl.DateTimeFormatOptions['hourCycle'] {
  const [{ uses24hourClock }] = getCalendars();
  if (uses24hourClock === null) {
    return undefined;
  }
  return uses24hourClock ? 'h23' : 'h12';
}

export function formatTime(value: ConfigType): string {
  return formatDateParts(value, { hour: 'numeric', minute: '2-digit', hourCycle: getHourCycle() });
}

export function formatDateTime(value: ConfigType): string {
  return t('time.dateTime', { date: formatDate(value), time: formatTime(value) });
}

/** Returns the number of calendar days from today to `value`. It is negative for a past day. */
export function countDaysFromToday(value: ConfigType): number {
  return dayjs(value).startOf('day').diff(dayjs().startOf('day'), 'day');
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDay(value: ConfigType): string {
  switch (countDaysFromToday(value)) {
    case -1:
      return t('time.yesterday');
    case 0:
      return t('time.today');
    case 1:
      return t('time.tomorrow');
    default:
      return formatDate(value);
  }
}

/** Describes a past instant: "Just now", "5 min ago", "2 h ago", "Yesterday", "3 days ago", then the date. */
export function formatTimeAgo(value: ConfigType): string {
  const minuteCount = dayjs().diff(value, 'minute');
  const dayCount = -countDaysFromToday(value);
  if (minuteCount < 1) {
    return t('time.justNow');
  }
  if (minuteCount < 60) {
    return t('time.minutesAgo', { count: minuteCount });
  }
  if (dayCount === 0) {
    return t('time.hoursAgo', { count: dayjs().diff(value, 'hour') });
  }
  return dayCount > 1 && dayCount < RELATIVE_DAY_LIMIT
    ? t('time.daysAgo', { count: dayCount })
    : formatDay(value);
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? t('units.kilobytes', { size: formatNumber(Math.ceil(sizeBytes / KILOBYTE)) })
    : t('units.megabytes', { size: formatNumber(sizeBytes / MEGABYTE) });
}

/** Joins the parts of a caption, such as "2 h ago · Region South", leaving out empty ones. */
export function joinCaption(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
