import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { CheckInEditor } from "../components/check-in/CheckInEditor";
import { FutureCheckIn, InvalidCheckInDate } from "../components/check-in/UnavailableCheckIn";
import { EARLIEST_DATE_KEY } from "../constants/time";
import { useLocalSettings } from "../context/TimeContext";
import { isDateKey } from "../utils/dateKeys";

export default function CheckInRoute() {
  // Fixed on mount, so that midnight, a zone change or another link cannot unmount the editor.
  const [openedOnDate] = useState(useLocalSettings().todayKey);
  const [date] = useState(useLocalSearchParams().date ?? openedOnDate);
  if (!isDateKey(date) || date < EARLIEST_DATE_KEY) return <InvalidCheckInDate />;
  return date > openedOnDate ? <FutureCheckIn date={date} /> : <CheckInEditor date={date} />;
}
