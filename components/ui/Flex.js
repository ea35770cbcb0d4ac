import { StyleSheet, View } from "react-native";
import { createSpacingStyles } from "./spacingStyles";

const gapStyles = createSpacingStyles("gap");

/** `gap` is a spacing token. `grow` fills the remaining space of the parent. */
export function Column({ gap, align, justify, grow, style, ...props }) {
  const alignmentStyle = { alignItems: align, justifyContent: justify };
  return <View style={[gapStyles[gap], alignmentStyle, grow && styles.grow, style]} {...props} />;
}

export function Row({ align = "center", wrap, style, ...props }) {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
});
