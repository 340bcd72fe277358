export default function TimeZoneModal() {
  return null;
}
