import { useFormatter, useTimeValue } from "../../context/TimeContext";
import { spacing } from "../../design";
import { useFigures } from "../../hooks/useFigures";
import { findActiveStreak } from "../../utils/streaks";
import { ListGroup, Row, Text } from "../ui";

export function HistorySummary({ title, streaks, checkIns }) {
  const { formatDate, formatLocalDate, formatNumber } = useFormatter();
  const lastDate = checkIns.reduce((latest, { date }) => (date > latest ? date : latest), "");
  const valuesByLabel = {
    "Current streak since": formatLocalDate(findActiveStreak(streaks).startAt),
    "Alcohol-free days": useTimeValue(useFigures(streaks).formatTotalDays),
    "Check-ins": formatNumber(checkIns.length),
    "Latest check-in": lastDate ? formatDate(lastDate, "shortWithYear") : "None",
  };

  return (
    <ListGroup title={title}>
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <Row
          key={label}
          accessible
          wrap
          justify="space-between"
          style={{ paddingVertical: spacing.sm }}
        >
          <Text color="textMuted">{label}</Text>
          <Text variant="bodyStrong">{value}</Text>
        </Row>
      ))}
    </ListGroup>
  );
}
