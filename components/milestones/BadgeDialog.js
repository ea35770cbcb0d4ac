import { useCollection } from "../../context/DataContext";
import { useFormatter } from "../../context/TimeContext";
import { useRemainingText } from "../../hooks/useActiveDuration";
import { Button, Card, Column, Dialog, Text } from "../ui";
import { BadgeSummary } from "./BadgeSummary";

function UnlockHistory({ unlocks }) {
  const streaks = useCollection("streaks");
  const { formatLocalDate } = useFormatter();

  function describeStreak(streakId) {
    const streak = streaks.find(({ id }) => id === streakId);
    if (!streak) return "In an earlier streak";
    const startDate = formatLocalDate(streak.startAt);
    return streak.endAt === null ? "In your current streak" : `In the streak from ${startDate}`;
  }

  return (
    <Card tone="successSoft" padding="md">
      {[...unlocks].reverse().map(({ streakId, unlockedAt }) => (
        <Column accessible key={streakId}>
          <Text variant="bodyStrong" color="success" align="center">
            Earned {formatLocalDate(unlockedAt)}
          </Text>
          <Text variant="label" color="textMuted" align="center">
            {describeStreak(streakId)}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

export function BadgeDialog({ badge, onClose }) {
  const remainingText = useRemainingText(badge.days);
  const isEarned = badge.unlocks.length > 0;
  return (
    <Dialog
      label={badge.name}
      onClose={onClose}
      actions={<Button variant="soft" label="Close" onPress={onClose} />}
    >
      <BadgeSummary
        milestone={badge}
        faded={!isEarned}
        message={isEarned ? badge.note : `${remainingText} to go. Today is all you need to do.`}
      />
      {isEarned && <UnlockHistory unlocks={badge.unlocks} />}
    </Dialog>
  );
}
