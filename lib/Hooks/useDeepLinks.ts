import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {parseDeepLink} from '../Helpers/deepLinkHelper';
import {useOpenDrawingForm} from './useOpenDrawingForm';
import {useServices} from './useServices';
import {useRequireMember} from './useViewer';

/** Opens the screen that a link or a pressed notification names. */
export function useDeepLinks(shouldOpenInitialUrl: boolean): void {
  const {linking, notifications} = useServices().adapters;
  const navigation = useNavigation();
  const openDrawingForm = useOpenDrawingForm();
  const requireMember = useRequireMember();

  const openUrl = useEffectEvent((url: string | null) => {
    const link = parseDeepLink(url ?? '');
    switch (link?.type) {
      case 'drawing':
        return navigation.dispatch(
          StackActions.push('Drawing', {drawingId: link.drawingId}),
        );
      case 'gallery':
        return navigation.dispatch(
          StackActions.push('MemberGallery', {handle: link.handle}),
        );
      case 'activity':
        return requireMember(() => navigation.navigate('Activity'));
      case 'post':
        return openDrawingForm();
      case 'today':
        return navigation.navigate('Tabs', {screen: 'Today'}, {pop: true});
    }
  });

  useEffect(() => linking.subscribeToUrls(url => openUrl(url)), [linking]);
  useEffect(
    () => notifications.subscribeToPresses(url => openUrl(url)),
    [notifications],
  );
  useEffect(() => {
    if (shouldOpenInitialUrl) {
      linking.getInitialUrl().then(url => openUrl(url));
      notifications.getInitialUrl().then(url => openUrl(url));
    }
  }, [linking, notifications, shouldOpenInitialUrl]);
}
