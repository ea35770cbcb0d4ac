import { useMemo } from "react";
import { MOOD_LABELS } from "../../constants/checkIn";
import { useCollection } from "../../context/DataContext";
import { useLocalSettings } from "../../context/TimeContext";
import { matchCheckIns } from "../../utils/checkIns";
import { listRecentDates } from "../../utils/dateKeys";
import { openCheckIn } from "../check-in/openCheckIn";
import { Button, Card, Column, Row, Text } from "../ui";
import { WeekStrip } from "./WeekStrip";

export function CheckInCard() {
  const checkIns = useCollection("checkIns");
  const { todayKey } = useLocalSettings();
  const days = useMemo(
    () => matchCheckIns(checkIns, listRecentDates(todayKey, 7)),
    [checkIns, todayKey],
  );
  const { checkIn } = days.at(-1);

  return (
    <Card gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Column style={{ flexShrink: 1 }}>
          <Text variant="cardTitle">{checkIn ? "Checked in today" : "How is today going?"}</Text>
          <Text variant="label" color="textMuted">
            {checkIn
              ? `Feeling ${MOOD_LABELS[checkIn.mood].toLowerCase()} · urge ${checkIn.urge} of 10`
              : "It takes half a minute"}
          </Text>
        </Column>
        <Button
          compact
          variant="soft"
          label={checkIn ? "Edit" : "Check in"}
          aria-label={checkIn ? "Edit today’s check-in" : "Check in"}
          testID="check-in-open"
          onPress={() => openCheckIn(todayKey)}
        />
      </Row>
      <WeekStrip days={days} />
    </Card>
  );
}
