import { useState } from "react";
import { useDataStore, useReadFailures } from "../../context/DataContext";
import { canQuarantine } from "../../storage/recovery";
import { LinkRow } from "../settings/LinkRow";
import { ConfirmDialog, ListGroup, ListRow, Notice } from "../ui";
import { ShareStoredTextRow } from "./ShareStoredTextRow";

const COLLECTION_LABELS = {
  checkIns: "your journal",
  triggerTags: "your own triggers",
  urgeEvents: "your urge history",
  distractionItems: "your distraction list",
  milestoneUnlocks: "your badge history",
  goals: "your reward",
  quoteFavourites: "your favourite quotes",
};

export function RecoveryOptions() {
  const dataStore = useDataStore();
  const failures = useReadFailures();
  const [isConfirming, setIsConfirming] = useState(false);
  const damagedLabels = failures.map(({ collectionName }) => COLLECTION_LABELS[collectionName]);

  return (
    <>
      <Notice
        kind="status"
        message="It still won’t open. Closing Morrow and restarting your phone may help. If not, share a copy before you choose another way."
      />
      <ListGroup title="Other ways forward">
        <ShareStoredTextRow />
        {canQuarantine(failures) && (
          <ListRow
            icon="sunrise"
            label="Carry on with the rest"
            onPress={() => setIsConfirming(true)}
          />
        )}
        <LinkRow icon="download" label="Import a backup" href="/settings/import" />
        <LinkRow destructive icon="trash" label="Delete all data" href="/settings/delete" />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Carry on with the rest?"
          message={`Your counter and streaks are intact. Morrow will set aside ${damagedLabels.join(" and ")} and start that part afresh. The damaged text stays on this phone, and you can share it from Settings.`}
          confirmLabel="Set aside and continue"
          onConfirm={dataStore.quarantineFailures}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
