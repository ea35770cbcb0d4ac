import { StyleSheet } from "react-native";
import { useCollection } from "../../context/DataContext";
import { useFigures } from "../../hooks/useFigures";
import { Column, MetricTile, Row } from "../ui";

/** One line of three tiles. When they do not fit, money takes the first line alone. */
export function SavingsTiles() {
  const figures = useFigures(useCollection("streaks"));
  return (
    <Row wrap gap="sm" align="stretch">
      <MetricTile
        variant="counter"
        icon="piggyBank"
        label="money saved"
        testID="money-saved"
        getText={figures.formatActiveMoney}
      />
      <Column style={styles.pair}>
        <Row wrap gap="sm" align="stretch">
          <MetricTile
            variant="counter"
            icon="flame"
            label="kcal avoided"
            testID="calories-avoided"
            getText={figures.formatCalories}
          />
          <MetricTile
            variant="counter"
            icon="dropletOff"
            label="drinks skipped"
            testID="drinks-avoided"
            getText={figures.formatDrinks}
          />
        </Row>
      </Column>
    </Row>
  );
}

// Yoga measures a growing row of growing children at full width, so a wrapper grows instead.
const styles = StyleSheet.create({ pair: { flexGrow: 2, maxWidth: "100%" } });
