import {useQueuedImage} from '../../../lib/Hooks/useQueuedUploads';
import type {QueuedUpload} from '../../../types/Uploads';
import DrawingForm from './DrawingForm';

interface Props {
  upload: QueuedUpload;
  tickedChallengeId: string | undefined;
}

/** Reopens a refused upload, to post it for today. */
export default function RefusedUploadForm({upload, tickedChallengeId}: Props) {
  const image = useQueuedImage(upload);
  const {title, caption, themeTicked, challengeIds} = upload;
  return image === undefined ? null : (
    <DrawingForm
      defaultValues={{title, caption, themeTicked, challengeIds}}
      initialImage={image}
      replacedUpload={upload}
      tickedChallengeId={tickedChallengeId}
    />
  );
}
