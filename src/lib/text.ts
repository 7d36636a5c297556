/** Counts as the server does: Unicode code points, after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export function getInitials(name: string): string {
  const firstLetters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  const initials = firstLetters.length > 1 ? [firstLetters[0], firstLetters.at(-1)] : firstLetters;
  return initials.join('').toUpperCase();
}
