import { useCheckInDrafts } from "../../context/DataContext";
import { useFormatter } from "../../context/TimeContext";
import { openCheckIn } from "../check-in/openCheckIn";
import { ListGroup, ListRow } from "../ui";

export function DraftReminder() {
  const drafts = useCheckInDrafts();
  const { formatDay, getRelativeDayName } = useFormatter();
  if (drafts.length === 0) return null;

  return (
    <ListGroup>
      {drafts.map(({ date }) => (
        <ListRow
          key={date}
          icon="notebookPen"
          label="Finish your check-in"
          value={getRelativeDayName(date) ?? formatDay(date, "short")}
          onPress={() => openCheckIn(date)}
        />
      ))}
    </ListGroup>
  );
}
