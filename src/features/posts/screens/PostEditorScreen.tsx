export function PostEditorScreen() {
  return null;
}
