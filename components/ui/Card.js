import { useAppTheme } from "../../context/ThemeContext";
import { radius, shadows, spacing } from "../../design";
import { Column } from "./Flex";

/** `tone` is the palette token of the surface, and `padding` a spacing token. */
export function Card({ tone = "card", padding = "lg", gap = "md", style, ...props }) {
  const { colors } = useAppTheme();
  const surfaceStyle = {
    padding: spacing[padding],
    borderRadius: radius.xl,
    backgroundColor: colors[tone],
  };
  const edgeStyle = { borderWidth: 1, borderColor: colors.divider, boxShadow: shadows.card };
  return (
    <Column gap={gap} style={[surfaceStyle, tone === "card" && edgeStyle, style]} {...props} />
  );
}
