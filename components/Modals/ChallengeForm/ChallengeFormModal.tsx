export default function ChallengeFormModal() {
  return null;
}
