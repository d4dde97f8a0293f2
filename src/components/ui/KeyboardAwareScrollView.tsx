import { useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';

/** Leaves room for the field's error or hint. */
const INPUT_MARGIN = 48;

/** Scrolls the focused input into view when the keyboard opens, which iOS does not do by itself. */
export function KeyboardAwareScrollView(props: Omit<ScrollViewProps, 'onScroll'>) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const viewport = scrollView?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !viewport?.contains(input)) return;
      const overflow =
        input.getBoundingClientRect().bottom +
        INPUT_MARGIN -
        viewport.getBoundingClientRect().bottom;
      if (overflow > 0) scrollView?.scrollTo({ y: scrollOffset.current + overflow });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
