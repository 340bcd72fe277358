export default function BlockedMembersScreen() {
  return null;
}
