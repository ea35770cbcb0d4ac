import { useServices } from "../context/ServicesContext";
import { useLocalSettings } from "../context/TimeContext";
import { useShowToast } from "../context/ToastContext";
import { useTask } from "./useTask";

const MIME_TYPES = { json: "application/json", csv: "text/csv" };
const FAILURE_MESSAGE =
  "Morrow couldn’t create the file. Check that your phone has free space, then try again.";

/** Shares one dated file at a time, because an overlapping share request throws. */
export function useShareFile() {
  const { files } = useServices();
  const { todayKey } = useLocalSettings();
  const showToast = useShowToast();
  const { runTask, isRunning } = useTask(() => showToast(FAILURE_MESSAGE));

  function shareFile({ baseName, extension, createText }) {
    runTask(async () =>
      files.shareFile({
        name: `morrow-${baseName}-${todayKey}.${extension}`,
        mimeType: MIME_TYPES[extension],
        text: await createText(),
      }),
    );
  }

  return { shareFile, isSharing: isRunning };
}
