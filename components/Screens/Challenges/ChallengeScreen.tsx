export default function ChallengeScreen() {
  return null;
}
