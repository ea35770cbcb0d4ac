import { ConfirmDialog } from "./ConfirmDialog";

/** `editor` is the result of useEditor. */
export function DiscardDialog({ editor }) {
  if (!editor.isConfirmingDiscard) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message="What you changed here hasn’t been saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      destructive
      onConfirm={editor.confirmDiscard}
      onCancel={editor.cancelDiscard}
    />
  );
}
