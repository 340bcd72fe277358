import {useNavigation} from '@react-navigation/native';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useServices} from './useServices';
import {useMember} from './useViewer';

/** The mutation takes the typed handle. */
export function useDeleteAccount(): UseMutationResult<unknown, Error, string> {
  const {accountDeletion} = useServices();
  const navigation = useNavigation();
  const memberId = useMember().id;
  return useMutation({
    mutationFn: typedHandle =>
      accountDeletion.deleteAccount(memberId, typedHandle),
    onSuccess: () => navigation.navigate('Tabs', {screen: 'Feed'}, {pop: true}),
  });
}
