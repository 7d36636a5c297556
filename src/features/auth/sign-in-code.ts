export const CODE_LENGTH = 6;

/** Returns the code that the input holds after an edit. A whole code pasted after typed digits replaces them. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const startIndex = digits.length - previousCode.length >= CODE_LENGTH ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
