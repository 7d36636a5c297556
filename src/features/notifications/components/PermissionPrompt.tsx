export function PermissionPrompt() {
  return null;
}
