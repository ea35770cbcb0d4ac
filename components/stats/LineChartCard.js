import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { RANGES } from "../../constants/limits";
import { useAppTheme } from "../../context/ThemeContext";
import { useFormatter } from "../../context/TimeContext";
import { useCardContentWidth } from "../../hooks/useGutter";
import { calculateAverage } from "../../utils/trends";
import { Card, Column, SectionHeading } from "../ui";
import { AXIS_WIDTH, DateAxis, PLOT_PADDING, RULES_HEIGHT, ValueAxis } from "./ChartAxes";

const SERIES = {
  mood: { title: "Mood", color: "success" },
  urge: { title: "Urge", color: "accent" },
};
const CHART_HEIGHT = RULES_HEIGHT + 2 * PLOT_PADDING;
const POINT_RADIUS_BY_DAY_COUNT = { 7: 4.5, 30: 3, 90: 1.8 };

/** The line of one check-in `field` over `days`. A day without a check-in is a gap. */
export function LineChartCard({ field, days, checkIns }) {
  const { colors } = useAppTheme();
  const { formatAverage, formatCount } = useFormatter();
  const plotWidth = useCardContentWidth() - AXIS_WIDTH;
  const dayWidth = plotWidth / days.length;
  const { title, color } = SERIES[field];
  const { minimum, maximum } = RANGES[field];
  const values = checkIns.map((checkIn) => checkIn[field]);
  const averageText = `average ${formatAverage(calculateAverage(checkIns, field))}`;
  const summary =
    `${title} over ${days.length} days, from ${formatCount(values.length, "check-in")}: ` +
    `${averageText} out of ${maximum}, lowest ${Math.min(...values)}, ` +
    `highest ${Math.max(...values)}, latest ${values.at(-1)}`;

  function getPointHeight(value) {
    return PLOT_PADDING + (RULES_HEIGHT * (value - minimum)) / (maximum - minimum);
  }

  return (
    <Card gap="sm">
      <SectionHeading title={title} detail={averageText} />
      <Column accessible role="img" aria-label={summary}>
        <View aria-hidden style={styles.plot}>
          <ValueAxis minimum={minimum} maximum={maximum} />
          <LineChart
            key={days.length}
            data={days.map(({ checkIn }) => ({ value: checkIn && getPointHeight(checkIn[field]) }))}
            interpolateMissingValues={false}
            extrapolateMissingValues={false}
            maxValue={CHART_HEIGHT}
            width={plotWidth}
            height={CHART_HEIGHT}
            spacing={dayWidth}
            initialSpacing={dayWidth / 2}
            endSpacing={0}
            disableScroll
            color={colors[color]}
            thickness={days.length > 30 ? 1.5 : 2.5}
            strokeLinecap="round"
            dataPointsColor={colors[color]}
            dataPointsRadius={POINT_RADIUS_BY_DAY_COUNT[days.length]}
            hideAxesAndRules
            xAxisLabelsHeight={6}
            yAxisExtraHeight={0}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisThickness={0}
          />
          <DateAxis days={days} />
        </View>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ plot: { pointerEvents: "none" } });
