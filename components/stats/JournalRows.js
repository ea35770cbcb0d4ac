import { memo } from "react";
import { StyleSheet } from "react-native";
import { MOOD_LABELS } from "../../constants/checkIn";
import { useFormatter } from "../../context/TimeContext";
import { spacing } from "../../design";
import { CheckInSummary } from "../check-in/CheckInSummary";
import { openCheckIn } from "../check-in/openCheckIn";
import { Card, ContentColumn, Text, Touchable } from "../ui";

export function JournalMonthHeading({ monthKey }) {
  const { formatDate } = useFormatter();
  return (
    <ContentColumn style={styles.heading}>
      <Text role="heading" variant="eyebrow" color="textMuted">
        {formatDate(`${monthKey}-01`, "monthWithYear")}
      </Text>
    </ContentColumn>
  );
}

export const JournalEntry = memo(function JournalEntry({ checkIn }) {
  const { formatDay } = useFormatter();
  const { date, mood, urge, tags, gratitude } = checkIn;
  const labelParts = [
    formatDay(date, "full"),
    MOOD_LABELS[mood],
    `urge ${urge}`,
    ...tags,
    gratitude,
  ];
  return (
    <ContentColumn style={styles.entry}>
      <Touchable
        testID={`journal-entry-${date}`}
        aria-label={labelParts.filter(Boolean).join(", ")}
        onPress={() => openCheckIn(date)}
      >
        <Card>
          <CheckInSummary checkIn={checkIn} />
        </Card>
      </Touchable>
    </ContentColumn>
  );
});

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md },
  entry: { paddingBottom: spacing.md },
});
