import { useEffect } from "react";
import { useDataStatus } from "../../context/DataContext";
import { useServices } from "../../context/ServicesContext";
import { useEntitlementRefresh } from "../../hooks/useEntitlementRefresh";
import { useProgressRecorder } from "../../hooks/useProgressRecorder";

function DataTasks() {
  useProgressRecorder();
  useEntitlementRefresh();
  return null;
}

/** Work that belongs to no screen. Nothing is written unless the data has loaded. */
export function BackgroundTasks() {
  const { files } = useServices();
  const status = useDataStatus();

  useEffect(() => {
    // A failed removal is retried at the next launch.
    files.removeSharedFiles().catch(() => {});
  }, [files]);

  return status === "ready" ? <DataTasks /> : null;
}
