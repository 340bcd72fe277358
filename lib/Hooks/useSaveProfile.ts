import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {UploadImage} from '../../types/Uploads';
import {readData} from '../Apis/httpClient';
import {buildImageRequest} from '../Apis/imageForm';
import {useProfileMutation, useUpdateProfile} from './useProfile';
import {useServices} from './useServices';

interface ProfileDraft {
  bio: string;
  newAvatar: UploadImage | null;
  isAvatarRemoved: boolean;
}

/** Saves the bio, then the avatar. The bio stays saved when the avatar is refused. */
export function useSaveProfile(): UseMutationResult<void, Error, ProfileDraft> {
  const {adapters, api} = useServices();
  const profileUpdate = useUpdateProfile();
  const avatarDeletion = useProfileMutation<void>(() =>
    readData(api.DELETE('/me/avatar')),
  );
  const avatarUpload = useProfileMutation(async (image: UploadImage) => {
    const request = await buildImageRequest(adapters.files, image);
    return readData(api.PUT('/me/avatar', request));
  });

  return useMutation({
    async mutationFn({bio, newAvatar, isAvatarRemoved}) {
      await profileUpdate.mutateAsync({bio});
      if (newAvatar) {
        await avatarUpload.mutateAsync(newAvatar);
      } else if (isAvatarRemoved) {
        await avatarDeletion.mutateAsync();
      }
    },
  });
}
