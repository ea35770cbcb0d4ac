import { useHasQuarantinedData } from "../../hooks/useHasQuarantinedData";
import { ShareStoredTextRow } from "../recovery/ShareStoredTextRow";
import { ListGroup } from "../ui";
import { LinkRow } from "./LinkRow";

export function DataGroup() {
  const hasQuarantinedData = useHasQuarantinedData();
  return (
    <ListGroup title="Your data">
      <LinkRow icon="share" label="Export" href="/settings/export" />
      <LinkRow icon="download" label="Import a backup" href="/settings/import" />
      {hasQuarantinedData && <ShareStoredTextRow />}
      <LinkRow destructive icon="trash" label="Delete all data" href="/settings/delete" />
    </ListGroup>
  );
}
