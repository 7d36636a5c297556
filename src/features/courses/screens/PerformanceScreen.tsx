export function PerformanceScreen() {
  return null;
}
