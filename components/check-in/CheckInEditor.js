import { MAX_LENGTHS } from "../../constants/limits";
import { useFormatter } from "../../context/TimeContext";
import { useCheckInEditor } from "../../hooks/useCheckInEditor";
import { Column, DeleteButton, EditorScreen, SectionHeading, TextField } from "../ui";
import { MoodPicker } from "./MoodPicker";
import { TagPicker } from "./TagPicker";
import { UrgeSlider } from "./UrgeSlider";

const NOTE_LABEL = "One thing you’re grateful for";

export function CheckInEditor({ date }) {
  const { formatDay, getRelativeDayName } = useFormatter();
  const { draft, changeDraft, editor, canSave, saveCheckIn, isExisting, deleteCheckIn } =
    useCheckInEditor(date);
  const dayName = getRelativeDayName(date);

  return (
    <EditorScreen
      editor={editor}
      title="Check-in"
      subtitle={dayName ? `${dayName}, ${formatDay(date, "long")}` : formatDay(date, "full")}
      saveLabel="Save check-in"
      saveTestID="check-in-save"
      canSave={canSave}
      onSave={saveCheckIn}
    >
      <MoodPicker selectedMood={draft.mood} onSelect={(mood) => changeDraft({ mood })} />
      <UrgeSlider urge={draft.urge} onChange={(urge) => changeDraft({ urge })} />
      <TagPicker draft={draft} onChange={changeDraft} />
      <Column gap="sm">
        <SectionHeading title={NOTE_LABEL} />
        <TextField
          multiline
          hideLabel
          label={NOTE_LABEL}
          placeholder="Small things count."
          testID="gratitude-input"
          value={draft.gratitude}
          onChangeText={(gratitude) => changeDraft({ gratitude })}
          lengthLimit={MAX_LENGTHS.gratitude}
          inputStyle={{ minHeight: 100 }}
        />
      </Column>
      {isExisting && (
        <DeleteButton
          label="Delete this check-in"
          message={`Your entry for ${formatDay(date, "long")} will be gone for good.`}
          confirmLabel="Delete"
          onConfirm={deleteCheckIn}
        />
      )}
    </EditorScreen>
  );
}
