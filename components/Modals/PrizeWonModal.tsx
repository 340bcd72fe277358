export default function PrizeWonModal() {
  return null;
}
