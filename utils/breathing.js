import { BREATHING_CYCLE_COUNT, BREATHING_PHASES } from "../constants/urge";

const CYCLE_TIMELINE = BREATHING_PHASES.flatMap((phase) =>
  Array.from({ length: phase.seconds }, (_, index) => ({
    phase,
    secondsLeft: phase.seconds - index,
  })),
);

export const BREATHING_TOTAL_SECONDS = CYCLE_TIMELINE.length * BREATHING_CYCLE_COUNT;

/** Returns `{ cycleNumber, phase, secondsLeft }` after `elapsedSeconds` whole seconds. */
export function getBreathingState(elapsedSeconds) {
  return {
    cycleNumber: Math.floor(elapsedSeconds / CYCLE_TIMELINE.length) + 1,
    ...CYCLE_TIMELINE[elapsedSeconds % CYCLE_TIMELINE.length],
  };
}
