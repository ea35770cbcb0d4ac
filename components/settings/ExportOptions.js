import { useCollection } from "../../context/DataContext";
import { useFormatter } from "../../context/TimeContext";
import { useExport } from "../../hooks/useExport";
import { Button, Card, FeatureRow, Notice } from "../ui";

export function ExportOptions() {
  const { formatCount } = useFormatter();
  const checkInCount = useCollection("checkIns").length;
  const { exportJson, exportCsv, isSharing } = useExport();
  return (
    <>
      <Card gap="lg">
        <FeatureRow
          icon="archive"
          title="Full backup"
          description="Everything, in one JSON file that you can import on a new phone."
        />
        <Button
          icon="share"
          label="Export backup"
          testID="export-json"
          disabled={isSharing}
          onPress={exportJson}
        />
      </Card>
      <Card gap="lg">
        <FeatureRow
          icon="sheet"
          title="Spreadsheet"
          description={`${formatCount(checkInCount, "check-in")} as a CSV file, to read or print.`}
        />
        <Button
          variant="soft"
          icon="share"
          label="Export spreadsheet"
          testID="export-csv"
          disabled={isSharing}
          onPress={exportCsv}
        />
      </Card>
      <Notice message="Anyone who has these files can read them, so keep them somewhere private." />
    </>
  );
}
