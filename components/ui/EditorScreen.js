import { useGoBack } from "../../hooks/useGoBack";
import { Button } from "./Button";
import { CircleButton } from "./CircleButton";
import { DiscardDialog } from "./DiscardDialog";
import { Column, Row } from "./Flex";
import { Heading } from "./Heading";
import { SaveErrorNotice } from "./Notice";
import { Screen } from "./Screen";

/** A Screen with a close button and a pinned save button. `editor` is the result of useEditor. */
export function EditorScreen({
  editor,
  title,
  subtitle,
  saveLabel = "Save",
  saveTestID,
  canSave = true,
  onSave,
  children,
}) {
  const goBack = useGoBack();
  const footer = (
    <>
      <SaveErrorNotice error={editor.saveError} />
      <Button
        label={saveLabel}
        testID={saveTestID}
        disabled={!canSave}
        busy={editor.isSaving}
        onPress={onSave}
      />
    </>
  );

  return (
    <Screen footer={footer} gap="xl">
      <Row gap="md" align="flex-start">
        <Column grow>
          <Heading title={title} subtitle={subtitle} />
        </Column>
        <CircleButton icon="x" label="Close" onPress={goBack} />
      </Row>
      {children}
      <DiscardDialog editor={editor} />
    </Screen>
  );
}
