export default function PostedModal() {
  return null;
}
