import { useState } from "react";
import { Button } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";

/** A destructive link that asks "`label`?" before it calls `onConfirm`. */
export function DeleteButton({ label, message, confirmLabel, onConfirm }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button
        variant="dangerLink"
        icon="trash"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={`${label}?`}
          message={message}
          confirmLabel={confirmLabel}
          cancelLabel="Keep it"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
