import {
  createContext,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import {
  type FocusEvent,
  Keyboard,
  PixelRatio,
  type ScrollView,
  type ScrollViewProps,
  type TextInput,
  type View,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {getOffsetShowingInput} from '../Helpers/scrollHelper';

type FocusHandler = (event: FocusEvent) => void;

/** A text input passes its focus events to this handler of its scroll view. */
export const InputFocusContext = createContext<FocusHandler | undefined>(
  undefined,
);

interface InputScrolling {
  scrollViewProps: ScrollViewProps;
  /** For the scroll view's only child. */
  contentProps: {ref: RefObject<View | null>; onLayout(): void};
  handleInputFocus: FocusHandler;
}

/** Keeps the focused input and its error in view while the keyboard opens and the content grows. */
export function useScrollToInput(
  scrollRef: RefObject<ScrollView | null>,
): InputScrolling {
  const contentRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const viewport = useRef({top: 0, height: 0});
  const isMotionReduced = useReducedMotion();

  function scrollToInput(): void {
    // An input with `autoFocus` gets focus before the first layout.
    const hasLayout = viewport.current.height > 0;
    if (!hasLayout || !inputRef.current?.isFocused() || !contentRef.current) {
      return;
    }
    inputRef.current.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = getOffsetShowingInput(
          {top, height},
          viewport.current,
          PixelRatio.getFontScale(),
        );
        if (offset !== viewport.current.top) {
          scrollRef.current?.scrollTo({y: offset, animated: !isMotionReduced});
        }
      },
    );
  }

  // iOS clamps an offset to the scroll view's frame, which shrinks until this event.
  const handleKeyboardShown = useEffectEvent(scrollToInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      handleKeyboardShown(),
    );
    return () => subscription.remove();
  }, []);

  return {
    scrollViewProps: {
      scrollEventThrottle: 16,
      onScroll({nativeEvent}) {
        viewport.current.top = nativeEvent.contentOffset.y;
      },
      onLayout({nativeEvent}) {
        viewport.current.height = nativeEvent.layout.height;
        scrollToInput();
      },
    },
    contentProps: {ref: contentRef, onLayout: scrollToInput},
    handleInputFocus(event) {
      inputRef.current = event.currentTarget as TextInput;
      scrollToInput();
    },
  };
}
