export default function OwnGalleryScreen() {
  return null;
}
