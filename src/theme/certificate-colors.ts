/** A certificate is a document, so it looks the same in both themes. */
export const certificateColors = {
  paper: '#FFFDF7',
  frame: '#D9A93E',
  seal: '#D97706',
  text: '#0F172A',
  muted: '#525C73',
  accent: '#4752C4',
};
