import { useCollection } from "../../context/DataContext";
import { useFormatter } from "../../context/TimeContext";
import { findCheckIn } from "../../utils/checkIns";
import { Card, DetailScreen, MessageCard, Notice } from "../ui";
import { CheckInSummary } from "./CheckInSummary";

export function InvalidCheckInDate() {
  return (
    <DetailScreen title="Check-in">
      <MessageCard
        icon="calendar"
        title="That isn’t a date Morrow knows"
        message="Go back, and choose a day on Home or in the calendar."
      />
    </DetailScreen>
  );
}

export function FutureCheckIn({ date }) {
  const { formatDay } = useFormatter();
  const checkIn = findCheckIn(useCollection("checkIns"), date);
  return (
    <DetailScreen title="Check-in" subtitle={formatDay(date, "full")}>
      {checkIn ? (
        <>
          <Card>
            <CheckInSummary checkIn={checkIn} />
          </Card>
          <Notice message="This date is still ahead where you are now. You can edit the entry when it arrives." />
        </>
      ) : (
        <MessageCard
          icon="sunrise"
          title="That day is still ahead"
          message="You can check in when it arrives. One day at a time."
        />
      )}
    </DetailScreen>
  );
}
