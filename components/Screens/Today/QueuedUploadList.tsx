import {useQueuedUploads} from '../../../lib/Hooks/useQueuedUploads';
import QueuedUploadCard from './QueuedUploadCard';

/** One card for each drawing that is not posted yet. The parent spaces them. */
export default function QueuedUploadList() {
  return useQueuedUploads().map(upload => (
    <QueuedUploadCard key={upload.clientUploadId} upload={upload} />
  ));
}
