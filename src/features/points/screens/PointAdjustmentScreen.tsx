export function PointAdjustmentScreen() {
  return null;
}
