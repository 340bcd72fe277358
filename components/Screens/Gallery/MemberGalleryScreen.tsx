export default function MemberGalleryScreen() {
  return null;
}
