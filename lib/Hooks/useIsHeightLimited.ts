import {useWindowDimensions} from 'react-native';
import {useIsLargeText} from './useIsLargeText';

const SHORT_WINDOW_HEIGHT = 700;

/** True when a full-size illustration would push a screen's action out of view. */
export function useIsHeightLimited(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT || isLargeText;
}
