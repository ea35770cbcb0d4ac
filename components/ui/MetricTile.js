import { spacing } from "../../design";
import { Card } from "./Card";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import { LiveText } from "./LiveText";
import { ShrinkToFit } from "./ShrinkToFit";
import { Text } from "./Text";

/** A live figure, `getText(now)`, over its label. In a wrapping Row, a long figure takes a line. */
export function MetricTile({ icon, label, getText, variant, testID, style }) {
  return (
    <Card
      accessible
      gap="none"
      padding={icon ? "md" : "lg"}
      style={[{ flexGrow: 1, maxWidth: "100%" }, style]}
    >
      {icon && (
        <Column style={{ marginBottom: spacing.xs }}>
          <Icon name={icon} />
        </Column>
      )}
      <ShrinkToFit>
        <LiveText variant={variant} testID={testID} getText={getText} />
      </ShrinkToFit>
      <Text variant={icon ? "caption" : "label"} color="textMuted">
        {label}
      </Text>
    </Card>
  );
}
