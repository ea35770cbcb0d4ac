import { useAppTheme } from "../../context/ThemeContext";
import { createFieldBoxStyle } from "./fieldStyle";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A field that opens a picker. */
export function SelectField({ label, value, icon, expanded, hasError, onPress, style }) {
  const { colors } = useAppTheme();
  return (
    <Column gap="xs" style={style}>
      <Text variant="control">{label}</Text>
      <Touchable
        aria-label={`${label}, ${value}`}
        aria-expanded={expanded}
        onPress={onPress}
        style={createFieldBoxStyle(colors, { hasError, isActive: expanded })}
      >
        <Text variant="field" style={{ flexGrow: 1, flexShrink: 1 }}>
          {value}
        </Text>
        <Icon name={icon} color="text" />
      </Touchable>
    </Column>
  );
}
