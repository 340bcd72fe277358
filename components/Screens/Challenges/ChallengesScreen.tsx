export default function ChallengesScreen() {
  return null;
}
