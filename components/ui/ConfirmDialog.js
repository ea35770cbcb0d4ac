import { useTask } from "../../hooks/useTask";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { SaveErrorNotice } from "./Notice";
import { Text } from "./Text";

/** If `onConfirm` rejects, the dialog stays open and says that nothing was saved. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  confirmTestID,
  destructive,
  onConfirm,
  onCancel,
  children,
}) {
  const { runTask, isRunning, error } = useTask();
  const actions = (
    <>
      <Button
        label={confirmLabel}
        variant={destructive ? "danger" : "primary"}
        testID={confirmTestID}
        busy={isRunning}
        onPress={() => runTask(onConfirm)}
      />
      <Button label={cancelLabel} variant="plain" disabled={isRunning} onPress={onCancel} />
    </>
  );

  return (
    <Dialog label={title} onClose={onCancel} actions={actions}>
      <Text role="heading" variant="dialogTitle" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      <SaveErrorNotice error={error} />
      {children}
    </Dialog>
  );
}
