import { useFormatter } from "../../context/TimeContext";
import { Card, Icon, Row, Text } from "../ui";

/** `trigger` and `weekday` are the summaries with the highest average urge, or null. */
export function PatternsCard({ trigger, weekday }) {
  const { formatAverage, formatCount, formatDate } = useFormatter();
  const describeEvidence = ({ averageUrge, count }) =>
    `${formatAverage(averageUrge)} on average, over ${formatCount(count, "check-in")}.`;

  return (
    <Card tone="accentSoft" gap="sm">
      <Row gap="sm">
        <Icon name="lightbulb" />
        <Text role="heading" variant="section" grow>
          What you recorded
        </Text>
      </Row>
      {trigger && (
        <Text>
          Your urge was highest on days tagged <Text variant="bodyStrong">{trigger.label}</Text>:{" "}
          {describeEvidence(trigger)}
        </Text>
      )}
      {weekday && (
        <Text>
          The weekday with the highest urge was{" "}
          <Text variant="bodyStrong">{formatDate(weekday.sampleDate, "weekday")}</Text>:{" "}
          {describeEvidence(weekday)}
        </Text>
      )}
      {!trigger && !weekday && <Text>No trigger or weekday stands out in these days.</Text>}
      <Text variant="label" color="textMuted">
        Only triggers and weekdays with three or more check-ins are compared.
      </Text>
    </Card>
  );
}
