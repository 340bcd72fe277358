import {renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter, PixelRatio} from 'react-native';
import {useScrollToInput} from '../../../lib/Hooks/useScrollToInput';

jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);

/** Focuses an input that spans 400 to 450 points of the content. */
function focusInput() {
  const scrollTo = jest.fn();
  const input = {
    isFocused: () => true,
    measureLayout: (_content, onSuccess) => onSuccess(0, 400, 300, 50),
  };
  const {result} = renderHook(() => useScrollToInput({current: {scrollTo}}));
  const {contentProps, handleInputFocus, scrollViewProps} = result.current;
  contentProps.ref.current = {};
  handleInputFocus({currentTarget: input});
  const setViewportHeight = height =>
    scrollViewProps.onLayout({nativeEvent: {layout: {height}}});
  return {input, scrollTo, setViewportHeight};
}

test('nothing scrolls before the first layout', () => {
  expect(focusInput().scrollTo).not.toHaveBeenCalled();
});

test('nothing scrolls to an input that lost focus', () => {
  const {input, scrollTo, setViewportHeight} = focusInput();
  input.isFocused = () => false;

  setViewportHeight(300);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a scroll without effect repeats once the keyboard is open', () => {
  const {scrollTo, setViewportHeight} = focusInput();
  setViewportHeight(300);

  DeviceEventEmitter.emit('keyboardDidShow', {});

  expect(scrollTo.mock.calls).toMatchObject([[{y: 202}], [{y: 202}]]);
});
