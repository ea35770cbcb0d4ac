import { getLengthError } from "../../utils/text";
import { Button } from "./Button";
import { TextField } from "./TextField";

/** A one-line field whose Add button and return key call `onAdd` when the text is valid. */
export function AddItemField({ value, lengthLimit, onAdd, ...fieldProps }) {
  const canAdd = value.trim() !== "" && !getLengthError(value, lengthLimit);
  return (
    <TextField
      hideLabel
      value={value}
      lengthLimit={lengthLimit}
      enterKeyHint="done"
      onSubmitEditing={canAdd ? onAdd : undefined}
      accessory={<Button label="Add" variant="link" disabled={!canAdd} onPress={onAdd} />}
      {...fieldProps}
    />
  );
}
