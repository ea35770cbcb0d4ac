import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { MomentFields } from "../components/forms/MomentFields";
import { Sheet } from "../components/restart/Sheet";
import { TotalsCard } from "../components/restart/TotalsCard";
import { WithdrawalDisclosure } from "../components/restart/WithdrawalDisclosure";
import {
  Button,
  Column,
  DiscardDialog,
  Heading,
  SaveErrorNotice,
  TextField,
} from "../components/ui";
import { MAX_LENGTHS } from "../constants/limits";
import { useGoBack } from "../hooks/useGoBack";
import { useRestart } from "../hooks/useRestart";

export default function RestartRoute() {
  const restart = useRestart();
  const goBack = useGoBack();
  return (
    <Sheet canSwipeToClose={!restart.hasReason} onClose={goBack}>
      <Heading
        title="Coming back counts."
        subtitle="The counter begins again. What you built stays."
      />
      <TotalsCard streaks={restart.previewStreaks} />
      <MomentFields moment={restart.slip} dateLabel="When did it happen?" />
      <TextField
        multiline
        label="What was going on? (optional)"
        placeholder="Only you will see this."
        value={restart.reason}
        onChangeText={restart.setReason}
        lengthLimit={MAX_LENGTHS.restartReason}
        InputComponent={BottomSheetTextInput}
      />
      <Column gap="xs">
        <WithdrawalDisclosure />
        <SaveErrorNotice error={restart.editor.saveError} />
        <Button
          label="Begin again"
          testID="restart-confirm"
          disabled={!restart.canRestart}
          busy={restart.editor.isSaving}
          onPress={restart.confirmRestart}
        />
        <Button variant="plain" label="Not now" onPress={goBack} />
      </Column>
      <DiscardDialog editor={restart.editor} />
    </Sheet>
  );
}
