import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import type {
  QueuedUpload,
  UploadDraft,
  UploadOutcome,
  UploadRecord,
} from '../../types/Uploads';
import {useServices} from './useServices';

interface Options {
  /** The refused upload that the draft replaces. */
  replacedUpload: QueuedUpload | undefined;
  onStored(): void;
}

interface PostDrawingState {
  postDrawing(draft: UploadDraft): void;
  isStoring: boolean;
  hasStoringFailed: boolean;
  /** Defined once the draft is in the upload queue. */
  record: UploadRecord | undefined;
}

/** Queues a draft, waits for its first attempt, then opens Today. */
export function usePostDrawing({
  replacedUpload,
  onStored,
}: Options): PostDrawingState {
  const {dialogs, uploadQueue} = useServices();
  const navigation = useNavigation();
  // A second press can arrive before the render that disables the button.
  const isSubmitted = useRef(false);

  function showOutcome(outcome: UploadOutcome): void {
    if (!navigation.isFocused()) {
      return uploadQueue.announceOutcome(outcome);
    }
    navigation.navigate('Tabs', {screen: 'Today'}, {pop: true});
    if (outcome.status === 'posted') {
      navigation.navigate('Posted', outcome);
    }
  }

  const {data, isError, isPending, mutate} = useMutation({
    mutationFn: (draft: UploadDraft) => uploadQueue.addUpload(draft),
    onSuccess({firstOutcome}) {
      onStored();
      if (replacedUpload) {
        uploadQueue.discardUpload(replacedUpload).catch(dialogs.showError);
      }
      firstOutcome.then(showOutcome);
    },
    onError() {
      isSubmitted.current = false;
    },
  });

  return {
    postDrawing(draft) {
      if (!isSubmitted.current) {
        isSubmitted.current = true;
        mutate(draft);
      }
    },
    isStoring: isPending,
    hasStoringFailed: isError,
    record: data?.record,
  };
}
