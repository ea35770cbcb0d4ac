import { BaselineFields } from "../../components/forms/BaselineFields";
import { EditorScreen, Notice } from "../../components/ui";
import { useCollection } from "../../context/DataContext";
import { useBaselineForm } from "../../hooks/useBaselineForm";
import { useProfileEditor } from "../../hooks/useProfileEditor";

export default function BaselineRoute() {
  const form = useBaselineForm(useCollection("profile"));
  const { editor, submitProfile } = useProfileEditor(form);
  return (
    <EditorScreen
      editor={editor}
      title="Usual drinking"
      subtitle="What a day used to look like."
      saveTestID="baseline-save"
      onSave={submitProfile}
    >
      <Notice message="Every figure is recalculated from these numbers, back to your first day. Changing the currency relabels amounts without converting them." />
      <BaselineFields form={form} />
    </EditorScreen>
  );
}
