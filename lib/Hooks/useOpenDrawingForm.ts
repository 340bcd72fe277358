import {useNavigation} from '@react-navigation/native';
import {useViewer} from './useViewer';

/** Returns a function that opens Post drawing, after sign-in for a visitor. */
export function useOpenDrawingForm(): () => void {
  const navigation = useNavigation();
  const isMember = useViewer() !== null;
  return () =>
    isMember
      ? navigation.navigate('DrawingForm')
      : navigation.navigate('SignIn', {nextRoute: 'DrawingForm'});
}
