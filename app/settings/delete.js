import { HistorySummary } from "../../components/settings/HistorySummary";
import { Button, DetailScreen, Notice, SaveErrorNotice, TextField } from "../../components/ui";
import { useCollection } from "../../context/DataContext";
import { CONFIRMATION_WORD, useDeleteAll } from "../../hooks/useDeleteAll";

export default function DeleteAllRoute() {
  const streaks = useCollection("streaks");
  const checkIns = useCollection("checkIns");
  const { typedText, setTypedText, isConfirmed, isDeleting, error, deleteAll } = useDeleteAll();
  const footer = (
    <>
      <SaveErrorNotice error={error} />
      <Button
        variant="danger"
        label="Delete everything"
        disabled={!isConfirmed}
        busy={isDeleting}
        onPress={deleteAll}
      />
    </>
  );

  return (
    <DetailScreen
      title="Delete all data"
      subtitle="This removes your streaks, journal, badges and settings from this phone. It can’t be undone."
      footer={footer}
    >
      {streaks && <HistorySummary title="On this phone" streaks={streaks} checkIns={checkIns} />}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Notice message="A subscription isn’t cancelled by this. You can restore it afterwards, or cancel it in your store account." />
    </DetailScreen>
  );
}
