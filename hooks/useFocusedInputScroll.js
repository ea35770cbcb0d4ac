import { useRef } from "react";
import { TextInput } from "react-native";

// Includes the error and the character count below a field.
const MARGIN_BELOW_INPUT = 40;

/** ScrollView props that keep the focused input visible when the view shrinks or the input grows. */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(Infinity);

  function scrollToFocusedInput() {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current?.contains(input)) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset = top + height + MARGIN_BELOW_INPUT - viewportHeight.current;
      if (requiredOffset > scrollOffset.current) {
        scrollViewRef.current?.scrollTo({ y: requiredOffset });
      }
    });
  }

  function handleLayout({ nativeEvent }) {
    viewportHeight.current = nativeEvent.layout.height;
    scrollToFocusedInput();
  }

  function recordScrollOffset({ nativeEvent }) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef,
    onLayout: handleLayout,
    onContentSizeChange: scrollToFocusedInput,
    onScroll: recordScrollOffset,
    scrollEventThrottle: 16,
  };
}
