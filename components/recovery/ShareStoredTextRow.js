import { useServices } from "../../context/ServicesContext";
import { useShareFile } from "../../hooks/useShareFile";
import { dumpStoredText } from "../../storage/recovery";
import { ListRow } from "../ui";

export function ShareStoredTextRow() {
  const { storage } = useServices();
  const { shareFile } = useShareFile();
  const createText = () => dumpStoredText(storage);
  return (
    <ListRow
      icon="share"
      label="Share a copy of the stored text"
      onPress={() => shareFile({ baseName: "stored-text", extension: "json", createText })}
    />
  );
}
