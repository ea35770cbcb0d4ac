import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { SECOND_MS } from "../constants/time";
import { useServices } from "../context/ServicesContext";
import { useIsForeground } from "../context/TimeContext";
import { BREATHING_TOTAL_SECONDS, getBreathingState } from "../utils/breathing";
import { useAnnouncement } from "./useAnnouncement";

/** Runs the breathing cycles. They pause in the background and under another screen. */
export function useBreathing(onComplete) {
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const isRunning = useIsForeground() && isFocused;
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isComplete = elapsedSeconds >= BREATHING_TOTAL_SECONDS;
  const state = getBreathingState(Math.min(elapsedSeconds, BREATHING_TOTAL_SECONDS - 1));
  const notifyComplete = useEffectEvent(onComplete);

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  useEffect(() => {
    if (isComplete) notifyComplete();
  }, [isComplete]);

  useEffect(() => {
    haptics.playPulse();
  }, [haptics, state.phase]);

  useAnnouncement(`${state.phase.instruction} for ${state.phase.seconds}`);
  return state;
}
