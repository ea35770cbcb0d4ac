import { StyleSheet } from "react-native";
import { GOAL_EMOJIS } from "../../constants/goal";
import { useAppTheme } from "../../context/ThemeContext";
import { radius, spacing } from "../../design";
import { Column, Row, Text, Touchable } from "../ui";

/** Pressing the selected emoji clears it. */
export function EmojiPicker({ selectedEmoji, onSelect }) {
  const { colors } = useAppTheme();
  return (
    <Column gap="xs">
      <Text variant="control">A picture (optional)</Text>
      <Row role="radiogroup" aria-label="Picture" wrap gap="sm">
        {GOAL_EMOJIS.map(({ emoji, name }) => {
          const isSelected = emoji === selectedEmoji;
          const colorStyle = isSelected
            ? { borderColor: colors.accent, backgroundColor: colors.accentSoft }
            : { borderColor: colors.divider, backgroundColor: colors.card };
          return (
            <Touchable
              key={emoji}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onSelect(isSelected ? "" : emoji)}
              style={[styles.option, colorStyle]}
            >
              <Text variant="figure">{emoji}</Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: "22%",
    alignItems: "center",
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.lg,
  },
});
