import { StyleSheet } from "react-native";
import { useCollection } from "../../context/DataContext";
import { useFigures } from "../../hooks/useFigures";
import { MetricTile, Row } from "../ui";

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
      <Row wrap gap="sm" align="stretch" style={styles.pair}>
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
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { flexGrow: 2, maxWidth: "100%" } });
