import { StyleSheet } from "react-native";
import { useFormatter, useLocalSettings } from "../../context/TimeContext";
import { spacing } from "../../design";
import { useActiveDuration } from "../../hooks/useActiveDuration";
import { countWholeDays, splitDuration } from "../../utils/duration";
import { getGreeting } from "../../utils/greeting";
import { getNextTargetPercent } from "../../utils/milestones";
import { pluralizeNoun } from "../../utils/text";
import { SunriseHero } from "../artwork/SunriseHero";
import { Column, LiveText, Row, ShrinkToFit, Text } from "../ui";

function DayCount() {
  const { formatNumber } = useFormatter();
  const dayCount = useActiveDuration(countWholeDays);
  const unit = pluralizeNoun(dayCount, "day");
  const isUnitBeside = dayCount < 1000;
  return (
    <>
      <ShrinkToFit>
        <Text variant="hero" testID="counter-days">
          {formatNumber(dayCount)}
        </Text>
        {isUnitBeside && (
          <Text variant="figure" style={styles.dayUnit}>
            {unit}
          </Text>
        )}
      </ShrinkToFit>
      <Text variant="cardTitle">{isUnitBeside ? "alcohol-free" : `${unit} alcohol-free`}</Text>
    </>
  );
}

function UnitValue({ unit }) {
  const value = useActiveDuration((durationMs) => splitDuration(durationMs)[unit]);
  return (
    <Text variant="counter" testID={`counter-${unit}`}>
      {String(value).padStart(2, "0")}
    </Text>
  );
}

/** The screen reader gets one label that changes hourly, in place of the ticking text. */
function Counter() {
  const { formatCount } = useFormatter();
  const label = useActiveDuration((durationMs) => {
    const { days, hours } = splitDuration(durationMs);
    return `${formatCount(days, "day")} and ${formatCount(hours, "hour")} alcohol-free`;
  });

  return (
    <Column accessible role="timer" aria-label={label} style={styles.counter}>
      <DayCount />
      <ShrinkToFit>
        {["hours", "minutes", "seconds"].map((unit) => (
          <Row key={unit} align="baseline" style={styles.clockUnit}>
            <UnitValue unit={unit} />
            <Text>{unit[0]}</Text>
          </Row>
        ))}
      </ShrinkToFit>
    </Column>
  );
}

export function CounterHero() {
  const { todayKey, timeZone } = useLocalSettings();
  const { formatDate } = useFormatter();
  const percent = useActiveDuration(getNextTargetPercent);
  return (
    <SunriseHero hasSkyDetails percent={percent} landscapeHeight={92} justify="center">
      <LiveText role="heading" variant="title" getText={(now) => getGreeting(now, timeZone)} />
      <Text>{formatDate(todayKey, "full")}</Text>
      <Counter />
    </SunriseHero>
  );
}

const styles = StyleSheet.create({
  // Limits the width so that the count does not overlap the sun.
  counter: { width: "62%" },
  dayUnit: { marginLeft: spacing.sm },
  clockUnit: { gap: 3, marginTop: spacing.xs, marginRight: spacing.md },
});
