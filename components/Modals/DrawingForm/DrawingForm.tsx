import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {
  hasAnyTarget,
  restrictToAvailable,
  type TargetSelection,
} from '../../../lib/Helpers/drawingFormHelper';
import {ERROR_MESSAGES} from '../../../lib/Helpers/errorMessageHelper';
import {TEXT_LIMITS} from '../../../lib/Helpers/textHelper';
import {useDiscardGuard} from '../../../lib/Hooks/useDiscardGuard';
import {useImageSelection} from '../../../lib/Hooks/useImageSelection';
import {usePostDrawing} from '../../../lib/Hooks/usePostDrawing';
import {usePostTargets} from '../../../lib/Hooks/usePostTargets';
import {useMember} from '../../../lib/Hooks/useViewer';
import type {
  DrawingFormValues,
  QueuedUpload,
  UploadImage,
} from '../../../types/Uploads';
import Button from '../../Controls/Button';
import FormScreen from '../../Controls/FormScreen';
import FormTextField from '../../Controls/FormTextField';
import PhotoAccessDenied from '../../Controls/PhotoAccessDenied';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import CountsForField from './CountsForField';
import DrawingImageField from './DrawingImageField';
import UploadingStep from './UploadingStep';

const TITLE = 'Post drawing';

interface Props {
  defaultValues: DrawingFormValues;
  initialImage: UploadImage | null;
  replacedUpload?: QueuedUpload;
  /** The challenge that opened the form, or that was started from it. */
  tickedChallengeId: string | undefined;
}

export default function DrawingForm({
  defaultValues,
  initialImage,
  replacedUpload,
  tickedChallengeId,
}: Props) {
  const member = useMember();
  const targets = usePostTargets();
  const imageSelection = useImageSelection('free', initialImage);
  const {image} = imageSelection;
  const {control, formState, handleSubmit, setFocus, setValue} = useForm({
    defaultValues,
    mode: 'onChange',
  });
  const [themeTicked, challengeIds] = useWatch({
    control,
    name: ['themeTicked', 'challengeIds'],
  });
  const selection = restrictToAvailable({themeTicked, challengeIds}, targets);
  const disableGuard = useDiscardGuard(
    formState.isDirty || image !== initialImage,
    replacedUpload ? undefined : 'Discard this drawing?',
  );
  const {postDrawing, isStoring, hasStoringFailed, record} = usePostDrawing({
    replacedUpload,
    onStored: disableGuard,
  });

  useEffect(() => {
    if (tickedChallengeId) {
      setValue('challengeIds', [tickedChallengeId]);
    }
  }, [setValue, tickedChallengeId]);

  function changeSelection(newSelection: TargetSelection): void {
    setValue('themeTicked', newSelection.themeTicked);
    setValue('challengeIds', newSelection.challengeIds);
  }

  function submitDrawing({title, caption}: DrawingFormValues): void {
    Keyboard.dismiss();
    if (image && hasAnyTarget(selection)) {
      postDrawing({
        ...selection,
        title: title.trim(),
        caption: caption.trim(),
        image,
        ownerId: member.id,
        localDate: targets.localDate,
      });
    }
  }

  function getSubmitError(): string | null {
    if (!image) {
      return 'Add a picture of your drawing first.';
    }
    if (!hasAnyTarget(selection)) {
      return ERROR_MESSAGES.nothing_to_count_for;
    }
    return hasStoringFailed
      ? "We couldn't save this on your phone. Free up some space and try again."
      : null;
  }

  if (imageSelection.deniedSource) {
    return <PhotoAccessDenied title={TITLE} selection={imageSelection} />;
  }
  if (record) {
    return (
      <Screen header={<ScreenHeader title={TITLE} isModal />}>
        <UploadingStep record={record} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={TITLE}
      errorMessage={formState.isSubmitted ? getSubmitError() : null}
      submitButton={
        <Button
          label="Post"
          isLoading={isStoring}
          onPress={handleSubmit(submitDrawing)}
        />
      }>
      <DrawingImageField selection={imageSelection} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Optional"
        characterLimit={TEXT_LIMITS.title}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('caption')}
      />
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        placeholder="What did you use? What did you notice?"
        characterLimit={TEXT_LIMITS.caption}
        multiline
      />
      <CountsForField
        targets={targets}
        selection={selection}
        onChange={changeSelection}
      />
    </FormScreen>
  );
}
