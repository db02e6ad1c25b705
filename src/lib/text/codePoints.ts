/** Counts Unicode code points, so that a surrogate pair counts as one character. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
