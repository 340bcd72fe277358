export default function PrizeDrawScreen() {
  return null;
}
