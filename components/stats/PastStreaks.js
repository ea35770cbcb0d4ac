import { useState } from "react";
import { useCollection } from "../../context/DataContext";
import { useFormatter } from "../../context/TimeContext";
import { spacing } from "../../design";
import { getStreakDuration } from "../../utils/streaks";
import { Button, Column, IconDisc, ListGroup, Row, Text } from "../ui";

const INITIAL_COUNT = 3;
const PAGE_SIZE = 20;

function PastStreak({ streak }) {
  const { formatDay, formatDuration, getLocalDate } = useFormatter();
  const [startDate, endDate] = [streak.startAt, streak.endAt].map((timestamp) =>
    formatDay(getLocalDate(timestamp), "short"),
  );
  return (
    <Row accessible gap="md" align="flex-start" style={{ paddingVertical: spacing.md }}>
      <IconDisc name="sprout" tone="success" size={40} />
      <Column grow>
        <Text variant="cardTitle">{formatDuration(getStreakDuration(streak))}</Text>
        <Text variant="label" color="textMuted">
          {startDate === endDate ? startDate : `${startDate} – ${endDate}`}
        </Text>
        {Boolean(streak.restartReason) && (
          <Text color="textMuted" style={{ marginTop: spacing.xs }}>
            {streak.restartReason}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function PastStreaks() {
  const pastStreaks = useCollection("streaks").slice(0, -1).reverse();
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  if (pastStreaks.length === 0) return null;

  return (
    <Column style={{ marginTop: spacing.sm }}>
      <ListGroup title="Past streaks">
        {pastStreaks.slice(0, visibleCount).map((streak) => (
          <PastStreak key={streak.id} streak={streak} />
        ))}
        {pastStreaks.length > visibleCount && (
          <Button
            variant="link"
            label="Show earlier streaks"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </Column>
  );
}
