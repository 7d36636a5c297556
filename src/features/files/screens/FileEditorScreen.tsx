export function FileEditorScreen() {
  return null;
}
