import { Card } from "./Card";
import { Column } from "./Flex";
import { IconDisc } from "./Icon";
import { Text } from "./Text";

/** An empty, finished or error state. `children` are its actions. */
export function MessageCard({ icon, tone, title, message, children }) {
  return (
    <Card padding="xl" gap="lg">
      <Column gap="sm" align="center">
        <IconDisc name={icon} tone={tone} size={60} />
        <Text role="heading" variant="dialogTitle" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Card>
  );
}
