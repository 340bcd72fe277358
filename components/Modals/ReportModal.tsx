export default function ReportModal() {
  return null;
}
