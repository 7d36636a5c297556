export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Returns `text` on one line, cut to `maxLength` code points including the ellipsis. */
export function createExcerpt(text: string, maxLength: number): string {
  const codePoints = [...text.replace(/\s+/g, ' ').trim()];
  return codePoints.length <= maxLength
    ? codePoints.join('')
    : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
