import {useState} from 'react';
import {useQueuedUploads} from '../../../lib/Hooks/useQueuedUploads';
import type {RootScreenProps} from '../../../types/Navigation';
import DrawingForm from './DrawingForm';
import RefusedUploadForm from './RefusedUploadForm';

export default function DrawingFormModal({
  route: {params},
}: RootScreenProps<'DrawingForm'>) {
  const uploads = useQueuedUploads();
  // It is read once, because posting removes it from the queue while the form is open.
  const [refusedUpload] = useState(() =>
    uploads.find(upload => upload.clientUploadId === params?.clientUploadId),
  );
  if (refusedUpload) {
    return (
      <RefusedUploadForm
        upload={refusedUpload}
        tickedChallengeId={params?.challengeId}
      />
    );
  }
  return (
    <DrawingForm
      defaultValues={{
        title: '',
        caption: '',
        themeTicked: true,
        challengeIds: [],
      }}
      initialImage={null}
      tickedChallengeId={params?.challengeId}
    />
  );
}
