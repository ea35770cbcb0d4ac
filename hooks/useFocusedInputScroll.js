import { useRef } from "react";
import { TextInput } from "react-native";

// Leaves room for the error and the character count below a field.
const MARGIN_BELOW_INPUT = 40;

/** ScrollView props that keep the focused input visible when the keyboard shrinks the view. */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }) {
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset = top + height + MARGIN_BELOW_INPUT - layout.height;
      if (requiredOffset > scrollOffset.current) {
        scrollViewRef.current?.scrollTo({ y: requiredOffset });
      }
    });
  }

  function recordScrollOffset({ nativeEvent }) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef,
    onLayout: revealFocusedInput,
    onScroll: recordScrollOffset,
    scrollEventThrottle: 100,
  };
}
