import { DAY_MS } from './time';

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Formats with a cached `Intl.DateTimeFormat`, whose construction is slow on Hermes. */
export function formatInstant(
  timestamp: string,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const cacheKey = locale + JSON.stringify(options);
  const dateFormat = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  dateFormats.set(cacheKey, dateFormat);
  return dateFormat.format(new Date(timestamp));
}

/** Formats a date in local time: `10 Jan`, with the year unless it is the year of `now`. */
export function formatDate(timestamp: string, locale: string, now: Date): string {
  const isCurrentYear = new Date(timestamp).getFullYear() === now.getFullYear();
  const year = isCurrentYear ? undefined : 'numeric';
  return formatInstant(timestamp, locale, { day: 'numeric', month: 'short', year });
}

/** Formats an instant in local time: `10 Jan, 9:12 am`. */
export function formatDateTime(timestamp: string, locale: string, now: Date): string {
  const time = formatInstant(timestamp, locale, { hour: 'numeric', minute: '2-digit' });
  return `${formatDate(timestamp, locale, now)}, ${time}`;
}

/** Formats a count with its noun: `1 holding`, `6 holdings`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats a period in its most natural unit: `6 days`, `3 weeks`, `3 months`, `2.5 years`. */
export function formatDuration(dayCount: number): string {
  if (dayCount < 14) return formatCount(dayCount, 'day');
  if (dayCount < 56 && (dayCount < 28 || dayCount > 31)) {
    return formatCount(Math.round(dayCount / 7), 'week');
  }
  const monthCount = Math.round(dayCount / 30.44);
  if (monthCount < 24 && monthCount !== 12) return formatCount(monthCount, 'month');
  return formatCount(Math.round(monthCount / 6) / 2, 'year');
}

/** Formats an age in local calendar days: `today`, `yesterday`, `3 weeks ago`. */
export function formatAge(timestamp: string, now: Date): string {
  const midnightMs = new Date(timestamp).setHours(0, 0, 0, 0);
  const dayCount = Math.round((new Date(now).setHours(0, 0, 0, 0) - midnightMs) / DAY_MS);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${formatDuration(dayCount)} ago`;
}
