import { useState } from "react";
import { MAX_LENGTHS } from "../../constants/limits";
import { useServices } from "../../context/ServicesContext";
import { spacing } from "../../design";
import { useDistractions } from "../../hooks/useDistractions";
import { useEditor } from "../../hooks/useEditor";
import { toggleItem } from "../../utils/arrays";
import { getLengthError } from "../../utils/text";
import {
  AddItemField,
  Button,
  CheckRow,
  CircleButton,
  Column,
  DiscardDialog,
  ListGroup,
  Row,
  Text,
} from "../ui";
import { UrgeScreen } from "./UrgeScreen";

export function DistractionsStep({ onComplete }) {
  const { haptics } = useServices();
  const { items, typedText, setTypedText, addTypedItem, removeItem } = useDistractions();
  const hasTypedText = typedText.trim() !== "";
  const editor = useEditor(hasTypedText);
  const [checkedIds, setCheckedIds] = useState([]);
  const [isEditing, setIsEditing] = useState(false);

  function toggleChecked(id) {
    haptics.playSelection();
    setCheckedIds(toggleItem(checkedIds, id));
  }

  async function addTypedItemAndComplete() {
    if (!hasTypedText || (await addTypedItem())) onComplete();
  }

  const isTooLong = getLengthError(typedText, MAX_LENGTHS.distraction) !== null;
  return (
    <UrgeScreen
      stepNumber={3}
      title="Do one small thing."
      subtitle="Any of these. Tick it off when you have."
      actions={<Button label="Continue" disabled={isTooLong} onPress={addTypedItemAndComplete} />}
    >
      <Column>
        <ListGroup>
          {items.map(({ id, text }) => (
            <Row key={id}>
              <CheckRow
                label={text}
                checked={checkedIds.includes(id)}
                onToggle={() => toggleChecked(id)}
                style={{ flex: 1 }}
              />
              {isEditing && (
                <CircleButton
                  bare
                  icon="trash"
                  color="danger"
                  label={`Remove ${text}`}
                  onPress={() => removeItem(id)}
                />
              )}
            </Row>
          ))}
          <Column gap="sm" style={{ paddingVertical: spacing.md }}>
            {items.length === 0 && (
              <Text color="textMuted">Your list is empty. What helps you for five minutes?</Text>
            )}
            <AddItemField
              label="Your own distraction"
              placeholder="Your own"
              value={typedText}
              onChangeText={setTypedText}
              lengthLimit={MAX_LENGTHS.distraction}
              onAdd={addTypedItem}
            />
          </Column>
        </ListGroup>
        {items.length > 0 && (
          <Button
            variant="plain"
            label={isEditing ? "Done editing" : "Edit list"}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </Column>
      <DiscardDialog editor={editor} />
    </UrgeScreen>
  );
}
