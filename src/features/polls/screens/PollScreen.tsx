export function PollScreen() {
  return null;
}
