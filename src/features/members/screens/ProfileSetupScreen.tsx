export function ProfileSetupScreen() {
  return null;
}
