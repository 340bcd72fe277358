export default function PastThemesScreen() {
  return null;
}
