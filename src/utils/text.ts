// On Hermes, each `toLocaleString` call creates a platform formatter, which slows list rows.
const COUNT_FORMAT = new Intl.NumberFormat('en-GB');

/** Counts Unicode code points, as the server's length limits do. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes case and accents, for comparisons. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Formats `count` with a regular English noun: "1 vote", "1,284 votes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
