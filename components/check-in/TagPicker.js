import { useState } from "react";
import { MAX_LENGTHS } from "../../constants/limits";
import { useTagPicker } from "../../hooks/useTagPicker";
import { AddItemField, Chip, Column, Row, SectionHeading, Text } from "../ui";

export function TagPicker({ draft, onChange }) {
  const { options, customTags, toggleLabel, addTypedTag, removeTag } = useTagPicker(
    draft,
    onChange,
  );
  const [isEditing, setIsEditing] = useState(draft.typedTag !== "");

  async function addTagAndClose() {
    if (await addTypedTag()) setIsEditing(false);
  }

  return (
    <Column gap="sm">
      <SectionHeading title="Anything set it off?" />
      <Row wrap gap="sm">
        {options.map(({ label, isSelected }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            icon={isSelected ? "check" : undefined}
            selected={isSelected}
            onPress={() => toggleLabel(label)}
          />
        ))}
        {!isEditing && (
          <Chip dashed icon="plus" label="Your own" onPress={() => setIsEditing(true)} />
        )}
      </Row>
      {isEditing && (
        <AddItemField
          autoFocus
          label="Your own trigger"
          placeholder="A trigger"
          value={draft.typedTag}
          onChangeText={(typedTag) => onChange({ typedTag })}
          lengthLimit={MAX_LENGTHS.tag}
          onAdd={addTagAndClose}
        />
      )}
      {isEditing && customTags.length > 0 && (
        <>
          <Text variant="label" color="textMuted">
            Remove one of yours. Past check-ins keep it.
          </Text>
          <Row wrap gap="sm">
            {customTags.map((tag) => (
              <Chip
                key={tag.id}
                icon="trash"
                label={tag.label}
                aria-label={`Remove ${tag.label}`}
                onPress={() => removeTag(tag)}
              />
            ))}
          </Row>
        </>
      )}
    </Column>
  );
}
