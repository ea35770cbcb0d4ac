import { layout, radius, spacing } from "../../design";

export function createFieldBoxStyle(colors, { hasError, isActive }) {
  const validColor = isActive ? colors.accent : colors.outline;
  const borderColor = hasError ? colors.danger : validColor;
  return {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: layout.fieldHeight,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor,
    backgroundColor: colors.card,
    boxShadow: isActive ? `0 0 0 1px ${borderColor}` : undefined,
  };
}
