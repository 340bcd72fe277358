export default function AchievementsScreen() {
  return null;
}
