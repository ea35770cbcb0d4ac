import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { RANGES } from "../../constants/limits";
import { useAppTheme } from "../../context/ThemeContext";
import { useFormatter } from "../../context/TimeContext";
import { useCardContentWidth } from "../../hooks/useGutter";
import { calculateAverage } from "../../utils/trends";
import { Card, Column, Row, SectionHeading, ShrinkToFit, Text } from "../ui";

const SERIES = {
  mood: { title: "Mood", color: "success" },
  urge: { title: "Urge", color: "accent" },
};
const CHART_HEIGHT = 84;
const AXIS_WIDTH = 28;
const POINT_RADIUS_BY_DAY_COUNT = { 7: 4.5, 30: 3, 90: 1.8 };

function AxisLabel({ children }) {
  return (
    <ShrinkToFit>
      <Text variant="caption" color="textMuted">
        {children}
      </Text>
    </ShrinkToFit>
  );
}

/** A week has a label under each day; a longer range has its first, middle and last date. */
function DateAxis({ days }) {
  const { formatDate } = useFormatter();
  const labels =
    days.length === 7
      ? days.map(({ date }) => ({ date, style: "shortWeekday", align: "center" }))
      : [
          { date: days[0].date, style: "short", align: "flex-start" },
          { date: days[days.length / 2].date, style: "short", align: "center" },
          { date: days.at(-1).date, style: "short", align: "flex-end" },
        ];
  return (
    <Row gap="xs" style={styles.dateAxis}>
      {labels.map(({ date, style, align }) => (
        <Column key={date} grow align={align}>
          <AxisLabel>{formatDate(date, style)}</AxisLabel>
        </Column>
      ))}
    </Row>
  );
}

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

  return (
    <Card gap="sm">
      <SectionHeading title={title} detail={averageText} />
      <Column accessible role="img" aria-label={summary}>
        <View aria-hidden style={styles.plot}>
          <Column style={styles.valueAxis}>
            {[maximum, (minimum + maximum) / 2, minimum].map((value) => (
              <Column key={value} grow justify="center">
                <AxisLabel>{value}</AxisLabel>
              </Column>
            ))}
          </Column>
          <LineChart
            key={days.length}
            data={days.map(({ checkIn }) => ({ value: checkIn && checkIn[field] - minimum }))}
            interpolateMissingValues={false}
            extrapolateMissingValues={false}
            maxValue={maximum - minimum}
            noOfSections={2}
            width={plotWidth}
            height={CHART_HEIGHT}
            spacing={dayWidth}
            initialSpacing={dayWidth / 2}
            endSpacing={0}
            disableScroll
            overflowBottom={8}
            color={colors[color]}
            thickness={days.length > 30 ? 1.5 : 2.5}
            strokeLinecap="round"
            dataPointsColor={colors[color]}
            dataPointsRadius={POINT_RADIUS_BY_DAY_COUNT[days.length]}
            rulesType="solid"
            rulesColor={colors.divider}
            xAxisColor={colors.divider}
            xAxisLabelsHeight={6}
            yAxisThickness={0}
            yAxisExtraHeight={10}
            yAxisLabelWidth={AXIS_WIDTH}
            hideYAxisText
          />
          <DateAxis days={days} />
        </View>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: "none" },
  // Three cells, each centred on one of the chart's rules.
  valueAxis: { position: "absolute", top: -11, width: AXIS_WIDTH, height: CHART_HEIGHT * 1.5 },
  dateAxis: { marginLeft: AXIS_WIDTH },
});
