import { StyleSheet } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { layout, spacing } from "../../design";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Pass `selected` together with the role "checkbox" or "radio". */
export function Chip({ label, icon, selected, dashed, ...props }) {
  const { colors } = useAppTheme();
  const contentColor = selected ? "accent" : "text";
  return (
    <Touchable
      aria-label={label}
      aria-checked={selected}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
          : { backgroundColor: colors.card, borderColor: colors.divider },
        dashed && { borderStyle: "dashed", borderColor: colors.outline },
      ]}
      {...props}
    >
      {icon && <Icon name={icon} color={contentColor} size={16} />}
      <Text variant="control" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minWidth: layout.touchTarget,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: layout.touchTarget / 2,
  },
  label: { flexShrink: 1 },
});
