import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { radius, spacing } from "../../design";
import { Button, Card, Column, OptionCard, Row, Text } from "../ui";

function PlanPrice({ plan: { priceString, period } }) {
  const { colors } = useAppTheme();
  if (!priceString)
    return <View style={[styles.skeleton, { backgroundColor: colors.surfaceMuted }]} />;
  return (
    <Text variant="label" color="textMuted">
      <Text variant="dialogTitle">{priceString}</Text> {period}
    </Text>
  );
}

export function PlanPicker({ status, plans, selectedIndex, disabled, onSelect, onRetry }) {
  if (status === "unavailable") {
    return (
      <Card align="center">
        <Text role="alert" color="textMuted" align="center">
          Morrow couldn’t get the prices from the store. Check your connection.
        </Text>
        <Button compact variant="soft" icon="refreshCw" label="Try again" onPress={onRetry} />
      </Card>
    );
  }

  return (
    <Column gap="md">
      <Column role="radiogroup" aria-label="Plan" gap="sm">
        {plans.map((plan, index) => (
          <OptionCard
            key={plan.productId}
            label={
              plan.priceString ? `${plan.title}, ${plan.priceString} ${plan.period}` : plan.title
            }
            selected={index === selectedIndex}
            disabled={disabled}
            onPress={() => onSelect(index)}
          >
            <Row grow wrap justify="space-between" style={styles.planTexts}>
              <Text variant="cardTitle">{plan.title}</Text>
              <PlanPrice plan={plan} />
            </Row>
          </OptionCard>
        ))}
      </Column>
      <Text variant="label" color="textMuted" align="center">
        Renews automatically until you cancel in your store account. Morrow works without it: the
        counter, check-ins and journal stay free.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  planTexts: { columnGap: spacing.sm, paddingRight: spacing.xs },
  skeleton: { width: 104, height: 20, borderRadius: radius.pill },
});
