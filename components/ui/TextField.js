import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { layout, MAX_FONT_SCALE, spacing, typography } from "../../design";
import { countCodePoints, getLengthError } from "../../utils/text";
import { FieldError } from "./FieldError";
import { createFieldBoxStyle } from "./fieldStyle";
import { Column, Row } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** Text beyond `lengthLimit` code points is kept and flagged, never cut. */
export function TextField({
  label,
  hideLabel,
  value,
  error,
  lengthLimit,
  icon,
  unit,
  accessory,
  multiline,
  onBlur,
  style,
  inputStyle,
  InputComponent = TextInput,
  ...inputProps
}) {
  const { colors, isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = (lengthLimit && getLengthError(value, lengthLimit)) ?? error;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column gap="xs" style={style}>
      {!hideLabel && <Text variant="control">{label}</Text>}
      <View style={createFieldBoxStyle(colors, { hasError: errorMessage, isActive: isFocused })}>
        {icon && <Icon name={icon} color="textMuted" />}
        <InputComponent
          aria-label={label}
          value={value}
          multiline={multiline}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={isDark ? "dark" : "light"}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          style={[
            styles.input,
            multiline ? styles.multiline : typography.field,
            value === "" && styles.placeholder,
            { color: colors.text },
            inputStyle,
          ]}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {unit && (
          <Text variant="label" color="textMuted">
            {unit}
          </Text>
        )}
        {accessory}
      </View>
      {(errorMessage || lengthLimit) && (
        <Row gap="sm" align="flex-start" justify="flex-end">
          <FieldError message={errorMessage} grow />
          {lengthLimit && (
            <Text variant="label" color="textMuted">
              {countCodePoints(value.trim())} / {lengthLimit}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    width: 0,
    minHeight: layout.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    // The surrounding box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    ...typography.note,
    minHeight: 60,
    maxHeight: 180,
    marginVertical: spacing.sm,
    paddingVertical: spacing.xs,
    textAlignVertical: "top",
  },
  placeholder: { fontFamily: typography.note.fontFamily },
});
