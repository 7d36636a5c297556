export function EventScreen() {
  return null;
}
