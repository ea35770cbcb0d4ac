import { MomentFields } from "../../components/forms/MomentFields";
import { TotalsCard } from "../../components/restart/TotalsCard";
import { Column, EditorScreen, Notice, SectionHeading } from "../../components/ui";
import { useStartEditor } from "../../hooks/useStartEditor";

export default function ChangeStartRoute() {
  const { start, editor, previewStreaks, saveStart } = useStartEditor();
  return (
    <EditorScreen
      editor={editor}
      title="Change start"
      subtitle="When your current streak began."
      saveLabel="Save start"
      canSave={start.error === null}
      onSave={saveStart}
    >
      <MomentFields moment={start} />
      {start.error === null && (
        <Column gap="sm">
          <SectionHeading title="With this start" />
          <TotalsCard streaks={previewStreaks} includesActiveDays />
        </Column>
      )}
      <Notice message="This streak’s badges follow the new start. Earlier streaks and your journal stay as they are." />
    </EditorScreen>
  );
}
