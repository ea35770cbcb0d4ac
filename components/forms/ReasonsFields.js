import { MAX_LENGTHS, MAX_REASON_COUNT } from "../../constants/limits";
import { spacing } from "../../design";
import { Button, Chip, CircleButton, Column, Row, Text, TextField } from "../ui";

const SUGGESTIONS = [
  "Clearer mornings",
  "The people I love",
  "To feel like myself",
  "To keep my word",
  "Money for what matters",
  "More time",
];

/** `form` is a useForm result for reasonsFormSchema. */
export function ReasonsFields({ form }) {
  const reasons = form.values.reasons.length > 0 ? form.values.reasons : [""];
  const writtenReasons = reasons.filter((reason) => reason.trim() !== "");
  const setReasons = (nextReasons) => form.setValue("reasons", nextReasons);

  function changeReason(changedIndex, text) {
    setReasons(reasons.map((reason, index) => (index === changedIndex ? text : reason)));
  }

  function removeReason(removedIndex) {
    setReasons(reasons.filter((_, index) => index !== removedIndex));
  }

  return (
    <>
      <Column gap="sm">
        {reasons.map((reason, index) => (
          <TextField
            key={index}
            multiline
            hideLabel
            label={`Reason ${index + 1}`}
            placeholder="I’m doing this for…"
            value={reason}
            onChangeText={(text) => changeReason(index, text)}
            lengthLimit={MAX_LENGTHS.reason}
            accessory={
              reasons.length > 1 && (
                <Column style={{ alignSelf: "flex-start", marginRight: -spacing.md }}>
                  <CircleButton
                    bare
                    icon="x"
                    label={`Remove reason ${index + 1}`}
                    onPress={() => removeReason(index)}
                  />
                </Column>
              )
            }
          />
        ))}
        {reasons.length < MAX_REASON_COUNT && (
          <Button
            compact
            variant="soft"
            icon="plus"
            label="Add another reason"
            onPress={() => setReasons([...reasons, ""])}
          />
        )}
      </Column>
      {writtenReasons.length < MAX_REASON_COUNT && (
        <Column gap="sm" style={{ marginTop: spacing.sm }}>
          <Text variant="eyebrow" color="textMuted">
            Or borrow one
          </Text>
          <Row wrap gap="sm">
            {SUGGESTIONS.filter((suggestion) => !reasons.includes(suggestion)).map((suggestion) => (
              <Chip
                key={suggestion}
                label={suggestion}
                onPress={() => setReasons([...writtenReasons, suggestion])}
              />
            ))}
          </Row>
        </Column>
      )}
    </>
  );
}
