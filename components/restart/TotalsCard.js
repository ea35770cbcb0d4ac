import { StyleSheet } from "react-native";
import { spacing } from "../../design";
import { useWindowClass } from "../../hooks/useWindowClass";
import { Card, Column, LiveText, Row, ShrinkToFit, Text } from "../ui";

/** Each of `totals` is `{ label, getText }`. */
export function TotalsCard({ totals }) {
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
