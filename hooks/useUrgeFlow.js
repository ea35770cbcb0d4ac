import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { createId, formatTimestamp } from "../utils/records";
import { upsertUrgeEvent } from "../utils/urge";
import { useUpdateData } from "./useUpdateData";

const INITIAL_PROGRESS = { stepsCompleted: 0, passed: null };

/**
 * One urge, through any number of rounds. Its event is written at the start and after each step,
 * so that it is recorded however the screen or the app is closed.
 */
export function useUrgeFlow() {
  const { clock } = useServices();
  const updateData = useUpdateData();
  const [identity] = useState(() => ({
    id: createId(),
    startedAt: formatTimestamp(clock.getNow()),
  }));
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  useEffect(() => {
    const urgeEvent = { ...identity, ...progress };
    updateData((data) => ({ urgeEvents: upsertUrgeEvent(data.urgeEvents, urgeEvent) }));
  }, [updateData, identity, progress]);

  return {
    ...progress,
    completeStep: () => setProgress({ ...progress, stepsCompleted: progress.stepsCompleted + 1 }),
    recordAnswer: (passed) => setProgress({ ...progress, passed }),
    startAnotherRound: () => setProgress(INITIAL_PROGRESS),
  };
}
