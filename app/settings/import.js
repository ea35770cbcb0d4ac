import { ImportComplete, ImportPicker, ImportPreview } from "../../components/settings/ImportSteps";
import { useImport } from "../../hooks/useImport";

export default function ImportRoute() {
  const importer = useImport();
  if (importer.isImported) return <ImportComplete />;
  return importer.backup ? (
    <ImportPreview importer={importer} />
  ) : (
    <ImportPicker importer={importer} />
  );
}
