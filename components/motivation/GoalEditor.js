import { MAX_LENGTHS } from "../../constants/limits";
import { useCollection } from "../../context/DataContext";
import { useGoalEditor } from "../../hooks/useGoalEditor";
import { DeleteButton, EditorScreen, TextField } from "../ui";
import { EmojiPicker } from "./EmojiPicker";

export function GoalEditor() {
  const { currency } = useCollection("profile");
  const { form, editor, isExisting, amountProps, submitGoal, removeGoal } = useGoalEditor();
  return (
    <EditorScreen
      editor={editor}
      title="Your reward"
      subtitle="Everything you’ve saved counts towards it, from every streak."
      saveLabel="Save reward"
      onSave={submitGoal}
    >
      <TextField
        label="What would you like?"
        placeholder="A weekend away"
        lengthLimit={MAX_LENGTHS.goalTitle}
        {...form.getFieldProps("title")}
      />
      <TextField label="What does it cost?" inputMode="decimal" unit={currency} {...amountProps} />
      <EmojiPicker
        selectedEmoji={form.values.emoji}
        onSelect={(emoji) => form.setValue("emoji", emoji)}
      />
      {isExisting && (
        <DeleteButton
          label="Remove this reward"
          message="Your savings stay exactly as they are."
          confirmLabel="Remove"
          onConfirm={removeGoal}
        />
      )}
    </EditorScreen>
  );
}
