import { format, type Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';

import { i18n } from '../i18n';
import type { en } from '../i18n/en';
import { type Language, matchLanguage } from '../i18n/languages';

// Only the month and weekday names are used. The order of the fields comes from `dates.patterns`.
const DATE_LOCALES: Record<Language, Locale> = { en: enUS, hi };

/** Formats the device-local fields of `wallClock` in `language`, which defaults to the current one. */
export function formatDate(
  wallClock: Date,
  patternName: keyof typeof en.dates.patterns,
  language: Language = matchLanguage(i18n.language),
): string {
  const pattern = i18n.t(`dates.patterns.${patternName}`, { lng: language });
  return format(wallClock, pattern, { locale: DATE_LOCALES[language] });
}
