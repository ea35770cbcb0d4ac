import { useState } from "react";
import { useServices } from "../context/ServicesContext";
import { useTimeValue } from "../context/TimeContext";
import { resolveMoment } from "../utils/momentInput";

/** A moment from `minimum` until now. A null `pickedInstant` means the moment of confirmation. */
export function useMomentInput(minimum, initialInstant = null) {
  const { clock } = useServices();
  const [pickedInstant, setPickedInstant] = useState(initialInstant);
  // The last tick can precede a `minimum` that was set since, so the clock is read directly.
  const error = useTimeValue(
    () => resolveMoment(pickedInstant, { minimum, now: clock.getNow() }).error,
  );

  function getInstant(now) {
    return resolveMoment(pickedInstant, { minimum, now }).instant;
  }

  return { minimum, pickedInstant, setPickedInstant, error, getInstant };
}
