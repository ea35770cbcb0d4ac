import { ReasonsFields } from "../../components/forms/ReasonsFields";
import { EditorScreen } from "../../components/ui";
import { useCollection } from "../../context/DataContext";
import { useForm } from "../../hooks/useForm";
import { useProfileEditor } from "../../hooks/useProfileEditor";
import { reasonsFormSchema } from "../../utils/formSchemas";

export default function ReasonsRoute() {
  const { reasons } = useCollection("profile");
  const form = useForm(reasonsFormSchema, { reasons });
  const { editor, submitProfile } = useProfileEditor(form);
  return (
    <EditorScreen
      editor={editor}
      title="Your reasons"
      subtitle="Up to five, to read on a hard day."
      canSave={form.output !== null}
      onSave={submitProfile}
    >
      <ReasonsFields form={form} />
    </EditorScreen>
  );
}
