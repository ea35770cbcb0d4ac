import { View } from "react-native";
import { spacing } from "../../design";

/** `gap` is a spacing token. `grow` fills the remaining space of the parent. */
export function Column({ gap = "none", align, justify, grow, style, ...props }) {
  const flexStyle = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[flexStyle, grow && { flex: 1 }, style]} {...props} />;
}

export function Row({ align = "center", wrap, style, ...props }) {
  const rowStyle = { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" };
  return <Column align={align} style={[rowStyle, style]} {...props} />;
}
