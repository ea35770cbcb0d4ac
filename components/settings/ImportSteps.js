import { router } from "expo-router";
import { useCollection } from "../../context/DataContext";
import { useFormatter } from "../../context/TimeContext";
import { InterruptionScreen } from "../shell/InterruptionScreen";
import { Button, DetailScreen, MessageCard, Notice, SaveErrorNotice } from "../ui";
import { HistorySummary } from "./HistorySummary";

export function ImportPicker({ importer: { pickBackup, isBusy, pickErrorMessage } }) {
  const footer = (
    <Button label="Choose a file" testID="import-pick" busy={isBusy} onPress={pickBackup} />
  );
  return (
    <DetailScreen
      title="Import a backup"
      subtitle="Bring your history to this phone."
      footer={footer}
    >
      {pickErrorMessage && <Notice kind="error" testID="import-error" message={pickErrorMessage} />}
      <MessageCard
        icon="archive"
        title="Find your backup file"
        message="Its name begins with morrow-backup. You’ll see what’s in it before anything changes."
      />
    </DetailScreen>
  );
}

export function ImportPreview({
  importer: { backup, isBusy, saveError, confirmImport, cancelImport },
}) {
  const { formatDateTime } = useFormatter();
  const streaks = useCollection("streaks");
  const checkIns = useCollection("checkIns");
  const footer = (
    <>
      <SaveErrorNotice error={saveError} />
      <Button
        label={streaks ? "Replace with this backup" : "Import this backup"}
        testID="import-confirm"
        busy={isBusy}
        onPress={confirmImport}
      />
      <Button variant="plain" label="Cancel" disabled={isBusy} onPress={cancelImport} />
    </>
  );

  return (
    <DetailScreen
      title="Import this backup?"
      subtitle={`Exported ${formatDateTime(backup.exportedAt)}`}
      footer={footer}
    >
      <Notice
        kind="status"
        message="The backup replaces everything in Morrow on this phone. The two are not merged."
      />
      <HistorySummary title="In the backup" {...backup.collections} />
      {streaks && (
        <HistorySummary title="On this phone now" streaks={streaks} checkIns={checkIns} />
      )}
    </DetailScreen>
  );
}

export function ImportComplete() {
  return (
    <InterruptionScreen
      icon="circleCheck"
      tone="success"
      title="Your history is here"
      message="Every streak and check-in from the backup is now on this phone."
    >
      <Button label="Go to Home" onPress={() => router.dismissTo("/")} />
    </InterruptionScreen>
  );
}
