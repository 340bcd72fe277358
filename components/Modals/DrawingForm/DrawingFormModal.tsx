export default function DrawingFormModal() {
  return null;
}
