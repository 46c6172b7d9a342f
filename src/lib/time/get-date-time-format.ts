const formatCache = new Map<string, Intl.DateTimeFormat>();

/** Returns a cached formatter, because constructing one costs far more than using it. */
export function getDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([locale, options]);
  const format = formatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  formatCache.set(cacheKey, format);
  return format;
}
