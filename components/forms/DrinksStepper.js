import { StyleSheet, TextInput } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { MAX_FONT_SCALE, typography } from "../../design";
import { Card, CircleButton, FieldError, Row, Text } from "../ui";

const LABEL = "Drinks per day";

export function DrinksStepper({ error, onStep, ...inputProps }) {
  const { colors, isDark } = useAppTheme();
  return (
    <Card gap="xs" style={error && { borderColor: colors.danger }}>
      <Text variant="control">{LABEL}</Text>
      <Row gap="md">
        <CircleButton icon="minus" label="Fewer drinks" onPress={() => onStep(-1)} />
        <TextInput
          aria-label={LABEL}
          inputMode="decimal"
          selectTextOnFocus
          keyboardAppearance={isDark ? "dark" : "light"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, { color: colors.text, outlineColor: colors.accent }]}
          {...inputProps}
        />
        <CircleButton icon="plus" label="More drinks" onPress={() => onStep(1)} />
      </Row>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    width: 0,
    minHeight: 64,
    padding: 0,
    fontFamily: typography.display.fontFamily,
    fontSize: 52,
    textAlign: "center",
  },
});
