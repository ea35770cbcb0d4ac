import { useCollection } from "../../context/DataContext";
import { useTimeValue } from "../../context/TimeContext";
import { isClockBeforeStart } from "../../utils/streaks";
import { Notice } from "../ui";

export function ClockNotice() {
  const streaks = useCollection("streaks");
  if (!useTimeValue((now) => isClockBeforeStart(streaks, now))) return null;
  return (
    <Notice
      kind="status"
      message="Your phone’s clock is set earlier than your start, so the counter is waiting. Check the date and time in your phone’s settings."
    />
  );
}
