import {useNavigation} from '@react-navigation/native';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {readData} from '../Apis/httpClient';
import {useServices} from './useServices';
import {useMember} from './useViewer';

/** Deletes the account, then what this device holds of it. Takes the typed handle. */
export function useDeleteAccount(): UseMutationResult<unknown, Error, string> {
  const {api, dialogs, session, uploadQueue} = useServices();
  const navigation = useNavigation();
  const memberId = useMember().id;
  return useMutation({
    mutationFn: handle =>
      readData(api.DELETE('/me', {params: {query: {handle}}})),
    async onSuccess() {
      navigation.navigate('Tabs', {screen: 'Feed'}, {pop: true});
      await Promise.all([
        session.signOut(),
        uploadQueue.discardMemberUploads(memberId),
      ]);
      dialogs.showToast('Your account is deleted. Thanks for drawing with us.');
    },
  });
}
