export function MemberDetailScreen() {
  return null;
}
