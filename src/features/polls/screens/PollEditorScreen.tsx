export function PollEditorScreen() {
  return null;
}
