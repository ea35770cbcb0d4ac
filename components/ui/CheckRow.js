import { StyleSheet } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { radius, spacing } from "../../design";
import { Column, Row } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function CheckRow({ label, checked, onToggle, style }) {
  const { colors } = useAppTheme();
  const boxColors = checked
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.outline };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onToggle}
      style={[styles.row, style]}
    >
      <Row gap="md">
        <Column align="center" justify="center" style={[styles.box, boxColors]}>
          {checked && <Icon name="check" color="onAccent" size={18} />}
        </Column>
        <Text variant="bodyStrong" grow>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  box: { width: 26, height: 26, borderWidth: 2, borderRadius: radius.sm },
});
