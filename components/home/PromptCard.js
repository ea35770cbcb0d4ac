import { spacing } from "../../design";
import { Card, CircleButton, IconDisc, Row, Text } from "../ui";

/** A dismissible card on Home. `children` are its buttons. */
export function PromptCard({ icon, tone, title, message, onDismiss, children }) {
  return (
    <Card gap="sm" style={{ paddingTop: spacing.sm }}>
      <Row gap="sm" style={{ marginRight: -spacing.sm }}>
        <IconDisc name={icon} tone={tone} size={34} />
        <Text role="heading" variant="section" grow>
          {title}
        </Text>
        <CircleButton bare icon="x" label="Dismiss" onPress={onDismiss} />
      </Row>
      <Text color="textMuted">{message}</Text>
      <Row wrap gap="sm">
        {children}
      </Row>
    </Card>
  );
}
