export default function EditProfileModal() {
  return null;
}
