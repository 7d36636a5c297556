export interface TextSelection {
  start: number;
  end: number;
}

const MARKERS = {
  heading: { linePrefix: '## ' },
  bold: { opening: '**', closing: '**' },
  italic: { opening: '*', closing: '*' },
  list: { linePrefix: '- ' },
  tip: { linePrefix: '> ' },
  link: { opening: '[', closing: '](https://)' },
} as const;

export type MarkdownFormat = keyof typeof MARKERS;

interface FormattedText {
  text: string;
  selection: TextSelection;
}

function prefixLines({ text, selection }: FormattedText, prefix: string, sample: string): FormattedText {
  const linesStart = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const lineBreakIndex = text.indexOf('\n', selection.end);
  const linesEnd = lineBreakIndex === -1 ? text.length : lineBreakIndex;
  const lines = text.slice(linesStart, linesEnd);
  const replacement = (lines || sample).replace(/^(?=.)/gm, prefix);
  const end = linesStart + replacement.length;
  return {
    text: text.slice(0, linesStart) + replacement + text.slice(linesEnd),
    selection: { start: lines ? end : end - sample.length, end },
  };
}

function wrapSelection(
  { text, selection }: FormattedText,
  { opening, closing }: { opening: string; closing: string },
  sample: string,
): FormattedText {
  // Markdown ignores an emphasis marker whose inner side is a space, so the selection's outer spaces stay outside.
  const selectedText = text.slice(selection.start, selection.end);
  const trimmedText = selectedText.trim();
  const startIndex = selection.start + selectedText.indexOf(trimmedText);
  const content = trimmedText || sample;
  const start = startIndex + opening.length;
  return {
    text:
      text.slice(0, startIndex) + opening + content + closing + text.slice(startIndex + trimmedText.length),
    selection: { start, end: start + content.length },
  };
}

/** Formats the selected text or lines. With nothing to format it inserts `sample`, selected so that typing replaces it. */
export function applyMarkdownFormat(
  input: FormattedText,
  format: MarkdownFormat,
  sample: string,
): FormattedText {
  const marker = MARKERS[format];
  return 'linePrefix' in marker
    ? prefixLines(input, marker.linePrefix, sample)
    : wrapSelection(input, marker, sample);
}
