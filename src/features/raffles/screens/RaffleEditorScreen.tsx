export function RaffleEditorScreen() {
  return null;
}
