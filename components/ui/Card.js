import { StyleSheet } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { radius, shadows } from "../../design";
import { Column } from "./Flex";
import { createSpacingStyles } from "./spacingStyles";

const paddingStyles = createSpacingStyles("padding");

/** `tone` is the palette token of the surface, and `padding` a spacing token. */
export function Card({ tone = "card", padding = "lg", gap = "md", style, ...props }) {
  const { colors } = useAppTheme();
  const colorStyle = { backgroundColor: colors[tone], borderColor: colors.divider };
  return (
    <Column
      gap={gap}
      style={[
        styles.card,
        tone === "card" && styles.raised,
        paddingStyles[padding],
        colorStyle,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl },
  raised: { borderWidth: 1, boxShadow: shadows.card },
});
