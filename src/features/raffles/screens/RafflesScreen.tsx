export function RafflesScreen() {
  return null;
}
