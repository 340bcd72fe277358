export default function EditDrawingModal() {
  return null;
}
