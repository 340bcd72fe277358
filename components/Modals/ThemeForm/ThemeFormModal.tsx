export default function ThemeFormModal() {
  return null;
}
