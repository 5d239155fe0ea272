/** Counts Unicode code points, as the server's length limits do. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Formats `count` with a regular English noun: "1 vote", "1,284 votes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}
