import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { useFormatter } from "../../context/TimeContext";
import { Column, Row, ShrinkToFit, Text } from "../ui";

export const AXIS_WIDTH = 28;
/** The distance between the lowest and the highest rule. */
export const RULES_HEIGHT = 80;
/** The space beyond those rules, in which a point on either is drawn whole. */
export const PLOT_PADDING = 8;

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
export function DateAxis({ days }) {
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

/** Three labelled rules behind the line. */
export function ValueAxis({ minimum, maximum }) {
  const { colors } = useAppTheme();
  return (
    <Column style={styles.valueAxis}>
      {[maximum, (minimum + maximum) / 2, minimum].map((value) => (
        <Row key={value} grow>
          <Text variant="caption" color="textMuted" style={styles.valueLabel}>
            {value}
          </Text>
          <View style={[styles.rule, { backgroundColor: colors.divider }]} />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Three equal rows, each centred on its rule.
  valueAxis: {
    position: "absolute",
    top: PLOT_PADDING - RULES_HEIGHT / 4,
    width: "100%",
    height: RULES_HEIGHT * 1.5,
  },
  valueLabel: { width: AXIS_WIDTH },
  rule: { flex: 1, height: 1 },
  dateAxis: { marginLeft: AXIS_WIDTH },
});
