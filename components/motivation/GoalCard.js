import { StyleSheet } from "react-native";
import { useCollection } from "../../context/DataContext";
import { useFormatter, useLocalSettings } from "../../context/TimeContext";
import { radius } from "../../design";
import { useFigures } from "../../hooks/useFigures";
import { useGoalProgress } from "../../hooks/useGoalProgress";
import { Card, Column, Icon, IconDisc, LiveText, ProgressBar, Row, Text } from "../ui";

function Forecast({ forecastDate }) {
  const { todayKey } = useLocalSettings();
  const { formatDay } = useFormatter();
  const { costPerDrink } = useCollection("profile");

  function describeForecast() {
    if (costPerDrink === 0) return "Set a cost per drink in Settings, and your savings will grow.";
    if (forecastDate === null) return "At this pace, it’s more than a hundred years away.";
    if (forecastDate === todayKey) return "At this pace, it’s yours later today.";
    return `At this pace, it’s yours on ${formatDay(forecastDate, "long")}.`;
  }

  return (
    <Text variant="label" color="textMuted">
      {describeForecast()}
    </Text>
  );
}

export function GoalCard({ goal }) {
  const { formatMoney } = useFormatter();
  const { formatTotalMoney } = useFigures(useCollection("streaks"));
  const { percent, forecastDate } = useGoalProgress(goal);
  const targetText = formatMoney(goal.targetAmount, useCollection("profile").currency);

  return (
    <Card>
      <Row wrap gap="md">
        {goal.emoji ? (
          <Card aria-hidden tone="surfaceMuted" padding="sm" style={styles.emoji}>
            <Text variant="quote">{goal.emoji}</Text>
          </Card>
        ) : (
          <IconDisc name="gift" />
        )}
        <Column style={styles.texts}>
          <Text variant="cardTitle">{goal.title}</Text>
          <LiveText
            variant="label"
            color="textMuted"
            getText={(now) => `${formatTotalMoney(now)} of ${targetText}`}
          />
        </Column>
        <Text variant="figure" testID="goal-percent">
          {percent}%
        </Text>
      </Row>
      <ProgressBar percent={percent} color="success" label={`Progress to ${goal.title}`} />
      {percent === 100 ? (
        <Row gap="sm">
          <Icon name="circleCheck" color="success" />
          <Text variant="cardTitle" color="success">
            Goal reached
          </Text>
        </Row>
      ) : (
        <Forecast forecastDate={forecastDate} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  emoji: { minWidth: 44, alignItems: "center", borderRadius: radius.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
