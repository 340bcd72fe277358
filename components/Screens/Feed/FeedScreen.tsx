export default function FeedScreen() {
  return null;
}
