export default function DeleteAccountModal() {
  return null;
}
