export default function ImageViewerModal() {
  return null;
}
