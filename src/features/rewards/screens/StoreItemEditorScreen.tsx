export function StoreItemEditorScreen() {
  return null;
}
