import { useLocalSettings } from "../../context/TimeContext";
import { openCheckIn } from "../check-in/openCheckIn";
import { Button, MessageCard } from "../ui";

/** A MessageCard whose button opens today's check-in. */
export function CheckInEmptyState(props) {
  const { todayKey } = useLocalSettings();
  return (
    <MessageCard {...props}>
      <Button label="Check in now" onPress={() => openCheckIn(todayKey)} />
    </MessageCard>
  );
}
