import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { CheckInEditor } from "../components/check-in/CheckInEditor";
import { FutureCheckIn, InvalidCheckInDate } from "../components/check-in/UnavailableCheckIn";
import { EARLIEST_DATE_KEY } from "../constants/time";
import { useLocalSettings } from "../context/TimeContext";
import { isDateKey } from "../utils/dateKeys";

function CheckInForDate({ requestedDate }) {
  // Fixed when the screen opens, so that neither midnight nor travel interrupts the user.
  const [openedOnDate] = useState(useLocalSettings().todayKey);
  const date = requestedDate ?? openedOnDate;
  if (!isDateKey(date) || date < EARLIEST_DATE_KEY) return <InvalidCheckInDate />;
  return date > openedOnDate ? <FutureCheckIn date={date} /> : <CheckInEditor date={date} />;
}

export default function CheckInRoute() {
  const { date } = useLocalSearchParams();
  return <CheckInForDate key={date} requestedDate={date} />;
}
