import { StyleSheet, Text as NativeText } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { MAX_FONT_SCALE, typography } from "../../design";

/** `variant` is a typography token and `color` a palette token. `grow` fills a Row. */
export function Text({ variant = "body", color = "text", align, grow, style, ...props }) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color], textAlign: align },
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...typography, text: { maxWidth: "100%" }, grow: { flex: 1 } });
