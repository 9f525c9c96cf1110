import { SERIES, type Episode } from '@/domain/history/episodes';

/** Formats `episodes` as a list, then as a table with one row for each series. */
export function formatEpisodeTable(episodes: readonly Episode[]): string {
  const episodeLines = episodes.map(
    ({ id, name, startDate, endDate }) => `- ${id}: ${name}, ${startDate} to ${endDate}`,
  );
  const headerRow = ['series id', 'label', 'currency', ...episodes.map(({ id }) => id)];
  const seriesRows = SERIES.map(({ id, label, currency }) => [
    id,
    label,
    currency,
    ...episodes.map(({ changes }) => changes[id] ?? 'n/a'),
  ]);

  return `# Episode table
${episodeLines.join('\n') || 'No episode is similar to this scenario, so quote no historical figure.'}

Each figure is the measured change over the whole episode, in percent and in the series' own currency. usTenYearYield is in basis points. n/a means no data, not zero.
${[headerRow, ...seriesRows].map((row) => row.join('|')).join('\n')}`;
}
