import { StyleSheet } from "react-native";
import { spacing } from "../../design";
import { useFigures } from "../../hooks/useFigures";
import { useWindowClass } from "../../hooks/useWindowClass";
import { Card, Column, LiveText, Row, ShrinkToFit, Text } from "../ui";

/** The totals of `streaks`. `includesActiveDays` puts the current streak's count first. */
export function TotalsCard({ streaks, includesActiveDays }) {
  const figures = useFigures(streaks);
  const totals = [
    includesActiveDays && { label: "days, this streak", getText: figures.formatActiveDays },
    { label: "total days", getText: figures.formatTotalDays },
    { label: "longest streak", getText: figures.formatLongestDays },
    { label: "saved", getText: figures.formatTotalMoney },
  ].filter(Boolean);
  const variant = useWindowClass().isNarrow ? "quote" : "figure";
  return (
    <Card tone="successSoft" padding="md">
      <Row wrap gap="md" justify="space-around">
        {totals.map(({ label, getText }) => (
          <Column accessible key={label} align="center" style={styles.total}>
            <ShrinkToFit>
              <LiveText variant={variant} color="success" getText={getText} />
            </ShrinkToFit>
            <Text variant="label" color="textMuted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ total: { maxWidth: "100%", paddingBottom: spacing.xs } });
