export function RedemptionsScreen() {
  return null;
}
