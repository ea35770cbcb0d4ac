import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

/**
 * Keeps `children` on one line and scales them down together when they are too wide, which
 * adjustsFontSizeToFit does only for a single Text. The ScrollView never scrolls: it lays the
 * line out at its natural width.
 */
export function ShrinkToFit({ children }) {
  const widths = useRef({ available: 0, natural: 0 });
  const [scale, setScale] = useState(1);

  function recordWidths(measuredWidths) {
    const { available, natural } = Object.assign(widths.current, measuredWidths);
    if (available > 0 && natural > 0) setScale(Math.min(1, available / natural));
  }

  return (
    <ScrollView
      horizontal
      importantForAccessibility="no"
      scrollEnabled={false}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.frame}
      contentContainerStyle={[styles.content, { transform: [{ scale }] }]}
      onLayout={({ nativeEvent }) => recordWidths({ available: nativeEvent.layout.width })}
      onContentSizeChange={(natural) => recordWidths({ natural })}
    >
      <View style={styles.line}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, maxWidth: "100%" },
  content: { transformOrigin: "left center" },
  // Without this level, Yoga resolves a child's percentage maxWidth against the frame and wraps it.
  line: { flexDirection: "row", alignItems: "baseline" },
});
