import { StyleSheet } from "react-native";
import { DAY_MS } from "../../constants/time";
import { useFormatter } from "../../context/TimeContext";
import { calculateCaloriesAvoided } from "../../utils/savings";
import { Card, FadeIn, Row, ShrinkToFit, Text, TextField } from "../ui";
import { CurrencyField } from "./CurrencyField";
import { DrinksStepper } from "./DrinksStepper";

const YEAR_MS = 365 * DAY_MS;

function YearPreview({ baseline }) {
  const { formatNumber, formatSavings } = useFormatter();
  return (
    <FadeIn>
      <Card accessible tone="successSoft" gap="xs">
        <Text variant="eyebrow" color="success">
          A year from your start
        </Text>
        <ShrinkToFit>
          <Text variant="figure">{formatSavings(YEAR_MS, baseline)} saved</Text>
        </ShrinkToFit>
        <Text color="textMuted">
          and {formatNumber(calculateCaloriesAvoided(YEAR_MS, baseline))} calories avoided
        </Text>
      </Card>
    </FadeIn>
  );
}

/** `form` is the result of useBaselineForm. */
export function BaselineFields({ form }) {
  return (
    <>
      <DrinksStepper onStep={form.stepDrinks} {...form.drinksProps} />
      <Row gap="md" align="flex-start">
        <TextField
          label="Cost per drink"
          placeholder="Price"
          testID="cost-input"
          inputMode="decimal"
          style={styles.halfField}
          {...form.costProps}
        />
        <CurrencyField
          currency={form.values.currency}
          onChange={(currency) => form.setValue("currency", currency)}
          style={styles.halfField}
        />
      </Row>
      <TextField
        label="Calories per drink"
        inputMode="decimal"
        unit="kcal"
        {...form.caloriesProps}
      />
      {form.output && <YearPreview baseline={form.output} />}
    </>
  );
}

const styles = StyleSheet.create({ halfField: { flexGrow: 1, flexBasis: 0 } });
