const MONTH_NAME_LOCALES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pt', 'sv'];

const monthNamesByLocale = new Map<string, string[]>();

function getMonthNames(locale: string): string[] {
  let monthNames = monthNamesByLocale.get(locale);
  if (!monthNames) {
    const formatter = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
    monthNames = Array.from({ length: 12 }, (_, monthIndex) =>
      formatter.format(Date.UTC(2000, monthIndex, 15)).toLowerCase(),
    );
    monthNamesByLocale.set(locale, monthNames);
  }
  return monthNames;
}

/** 1 to 12 for a lower-case month name, or a prefix of three letters or more that fits only one. */
export function findMonthNumber(word: string): number | null {
  if (word.length < 3) return null;
  for (const locale of MONTH_NAME_LOCALES) {
    const monthNames = getMonthNames(locale);
    const matches = monthNames.filter((name) => name.startsWith(word));
    if (matches.length === 1) return monthNames.indexOf(matches[0]!) + 1;
  }
  return null;
}
