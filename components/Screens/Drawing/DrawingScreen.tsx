export default function DrawingScreen() {
  return null;
}
