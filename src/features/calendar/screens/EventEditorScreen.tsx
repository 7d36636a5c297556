export function EventEditorScreen() {
  return null;
}
