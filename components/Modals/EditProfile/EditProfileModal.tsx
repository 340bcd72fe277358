import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../../../lib/Helpers/errorMessageHelper';
import {TEXT_LIMITS} from '../../../lib/Helpers/textHelper';
import {useDiscardGuard} from '../../../lib/Hooks/useDiscardGuard';
import {useImageSelection} from '../../../lib/Hooks/useImageSelection';
import {useSaveProfile} from '../../../lib/Hooks/useSaveProfile';
import {useMember} from '../../../lib/Hooks/useViewer';
import type {RootScreenProps} from '../../../types/Navigation';
import Button from '../../Controls/Button';
import FormScreen from '../../Controls/FormScreen';
import FormTextField from '../../Controls/FormTextField';
import InlineError from '../../Controls/InlineError';
import PhotoAccessDenied from '../../Controls/PhotoAccessDenied';
import AvatarPicker from './AvatarPicker';

const TITLE = 'Edit profile';

export default function EditProfileModal({
  navigation,
}: RootScreenProps<'EditProfile'>) {
  const {avatarUrl, bio, handle} = useMember();
  const selection = useImageSelection('square');
  const [isAvatarRemoved, setIsAvatarRemoved] = useState(false);
  const {control, formState, handleSubmit} = useForm({defaultValues: {bio}});
  const {error, isPending, mutate} = useSaveProfile();
  const disableGuard = useDiscardGuard(
    formState.isDirty || selection.image !== null || isAvatarRemoved,
  );

  const saveProfile = handleSubmit(values =>
    mutate(
      {...values, newAvatar: selection.image, isAvatarRemoved},
      {
        onSuccess() {
          disableGuard();
          navigation.goBack();
        },
      },
    ),
  );

  function removeAvatar(): void {
    selection.clearImage();
    setIsAvatarRemoved(avatarUrl !== null);
  }

  if (selection.deniedSource) {
    return <PhotoAccessDenied title={TITLE} selection={selection} />;
  }
  return (
    <FormScreen
      title={TITLE}
      errorMessage={error && getErrorMessage(error)}
      submitButton={
        <Button
          label="Save"
          isLoading={isPending}
          isDisabled={selection.isSelecting}
          onPress={saveProfile}
        />
      }>
      <AvatarPicker
        member={{handle, avatarUrl: isAvatarRemoved ? null : avatarUrl}}
        selection={selection}
        onRemove={removeAvatar}
      />
      <InlineError message={selection.errorMessage} />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        placeholder="What do you like to draw?"
        hint="Anyone can see your photo and bio in your gallery."
        characterLimit={TEXT_LIMITS.bio}
        multiline
      />
    </FormScreen>
  );
}
