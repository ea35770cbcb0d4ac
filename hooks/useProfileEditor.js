import { useEditor } from "./useEditor";

/** Saves the output of `form`, a useForm result, into the profile. */
export function useProfileEditor(form) {
  const editor = useEditor(form.isDirty);

  function saveFields(fields) {
    editor.saveAndLeave((data) => ({ profile: { ...data.profile, ...fields } }));
  }

  return { editor, submitProfile: () => form.submitForm(saveFields) };
}
