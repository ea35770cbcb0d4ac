import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { useAppTheme } from "../../context/ThemeContext";
import { useFormatter } from "../../context/TimeContext";
import { radius } from "../../design";
import { useCardContentWidth } from "../../hooks/useGutter";
import { MoodFace } from "../artwork/MoodFace";
import { Card, Column, Row, SectionHeading, Text } from "../ui";

const BAR_THICKNESS = 12;
// A horizontal BarChart reserves space for axes even when they are hidden; these cancel it.
const BAR_SHIFT = { shiftX: -66, shiftY: -40 };

/** One chart for each bar, so that its label can wrap above it. */
function TriggerBar({ count, highestCount }) {
  const { colors } = useAppTheme();
  const trackLength = useCardContentWidth();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      <BarChart
        horizontal
        data={[{ value: count }]}
        maxValue={highestCount}
        noOfSections={1}
        width={trackLength}
        height={BAR_THICKNESS}
        barWidth={BAR_THICKNESS}
        barBorderRadius={BAR_THICKNESS / 2}
        frontColor={colors.accent}
        initialSpacing={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={0}
        hideAxesAndRules
        disableScroll
        disablePress
        {...BAR_SHIFT}
      />
    </View>
  );
}

export function TriggersCard({ triggers }) {
  const { formatAverage, formatCount } = useFormatter();
  return (
    <Card>
      <SectionHeading title="What comes up most" detail={triggers.length > 0 && "average mood"} />
      {triggers.length === 0 && (
        <Text color="textMuted">The triggers you choose in a check-in will be counted here.</Text>
      )}
      {triggers.map(({ label, count, averageMood }) => (
        <Column
          key={label}
          accessible
          role="img"
          aria-label={`${label}, ${formatCount(count, "check-in")}, average mood ${formatAverage(averageMood)}`}
          gap="xs"
        >
          <Row gap="sm">
            <Row grow gap="sm">
              <Text style={styles.label}>{label}</Text>
              <Text variant="cardTitle" color="accent" testID={`trigger-count-${label}`}>
                {count}
              </Text>
            </Row>
            <MoodFace mood={Math.round(averageMood)} size={22} />
            <Text variant="label" color="textMuted" style={styles.average}>
              {formatAverage(averageMood)}
            </Text>
          </Row>
          <TriggerBar count={count} highestCount={triggers[0].count} />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  average: { fontVariant: ["tabular-nums"] },
  track: {
    height: BAR_THICKNESS,
    borderRadius: radius.pill,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
