export default function ThemeDrawingsScreen() {
  return null;
}
