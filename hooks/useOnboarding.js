import { useState } from "react";
import { EARLIEST_INSTANT } from "../constants/time";
import { useDataStore } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { reasonsFormSchema } from "../utils/formSchemas";
import { createInitialData } from "../utils/initialData";
import { useBaselineForm } from "./useBaselineForm";
import { useForm } from "./useForm";
import { useMomentInput } from "./useMomentInput";
import { useTask } from "./useTask";

export function useOnboarding() {
  const dataStore = useDataStore();
  const { clock } = useServices();
  const start = useMomentInput(EARLIEST_INSTANT);
  const baselineForm = useBaselineForm();
  const reasonsForm = useForm(reasonsFormSchema, { reasons: [] });
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const { runTask, isRunning, error } = useTask();

  function saveAnswers() {
    const now = clock.getNow();
    const data = createInitialData({
      baseline: baselineForm.output,
      reasons: reasonsForm.output.reasons,
      startInstant: start.getInstant(now),
      now,
    });
    runTask(() => dataStore.replaceAll(data));
  }

  return {
    start,
    baselineForm,
    reasonsForm,
    isAcknowledged,
    setIsAcknowledged,
    areAnswersValid: !start.error && baselineForm.output !== null && reasonsForm.output !== null,
    saveAnswers,
    isSaving: isRunning,
    saveError: error,
  };
}
