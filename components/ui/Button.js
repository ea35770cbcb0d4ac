import { ActivityIndicator, StyleSheet } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { layout, radius, spacing } from "../../design";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "accent", foreground: "onAccent" },
  danger: { background: "danger", foreground: "onAccent" },
  soft: { background: "accentSoft", foreground: "accent" },
  outline: { border: "text", foreground: "text" },
  plain: { foreground: "text" },
  link: { foreground: "accent" },
  dangerLink: { foreground: "danger" },
};

export function Button({
  label,
  variant = "primary",
  icon,
  compact,
  grow,
  disabled,
  busy,
  ...props
}) {
  const { colors } = useAppTheme();
  const { background, border, foreground } = VARIANTS[variant];
  const isBoxed = Boolean(background ?? border);
  const isLarge = isBoxed && !compact;
  const contentColor = disabled ? "textMuted" : foreground;

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        grow && styles.grow,
        isBoxed && (compact ? styles.compact : styles.large),
        background && { backgroundColor: colors[disabled ? "surfaceMuted" : background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !busy && <Icon name={icon} color={contentColor} size={isLarge ? 22 : 18} />}
      <Text
        variant={isLarge ? "section" : "bodyStrong"}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minWidth: layout.touchTarget,
    maxWidth: "100%",
    paddingVertical: spacing.xs,
  },
  large: { minHeight: 56, paddingHorizontal: spacing.lg, borderRadius: radius.lg },
  compact: { paddingHorizontal: spacing.lg, borderRadius: layout.touchTarget / 2 },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
