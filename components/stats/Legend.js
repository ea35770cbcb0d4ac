import { View } from "react-native";
import { radius, spacing } from "../../design";
import { Row, Text } from "../ui";

export function Swatch({ color, width = 10, height = 10, opacity }) {
  return (
    <View style={{ width, height, opacity, borderRadius: radius.pill, backgroundColor: color }} />
  );
}

/** `symbols` maps each label to its element. */
export function Legend({ symbols }) {
  return (
    <Row aria-hidden wrap justify="center" style={{ columnGap: spacing.lg, padding: spacing.xs }}>
      {Object.entries(symbols).map(([label, symbol]) => (
        <Row key={label} gap="xs">
          {symbol}
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
