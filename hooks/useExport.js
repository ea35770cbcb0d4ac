import { useDataStore } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { serializeBackup } from "../storage/backup";
import { serializeCheckInsCsv } from "../storage/checkInCsv";
import { useShareFile } from "./useShareFile";

export function useExport() {
  const dataStore = useDataStore();
  const { clock } = useServices();
  const { shareFile, isSharing } = useShareFile();
  const getData = () => dataStore.state.getState().data;

  function exportJson() {
    const createText = () => serializeBackup(getData(), clock.getNow());
    shareFile({ baseName: "backup", extension: "json", createText });
  }

  function exportCsv() {
    const createText = () => serializeCheckInsCsv(getData().checkIns);
    shareFile({ baseName: "check-ins", extension: "csv", createText });
  }

  return { exportJson, exportCsv, isSharing };
}
