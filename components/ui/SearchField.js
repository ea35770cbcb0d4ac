import { spacing } from "../../design";
import { CircleButton } from "./CircleButton";
import { Column } from "./Flex";
import { TextField } from "./TextField";

export function SearchField({ label, value, onChangeText }) {
  const clearButton = (
    <Column style={{ marginRight: -spacing.md }}>
      <CircleButton bare icon="x" label="Clear search" onPress={() => onChangeText("")} />
    </Column>
  );
  return (
    <TextField
      hideLabel
      label={label}
      placeholder="Search"
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={value !== "" && clearButton}
    />
  );
}
