import { Column, Row } from "./Flex";
import { IconDisc } from "./Icon";
import { Text } from "./Text";

export function FeatureRow({ icon, title, description }) {
  return (
    <Row gap="md">
      <IconDisc name={icon} />
      <Column grow>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="label" color="textMuted">
          {description}
        </Text>
      </Column>
    </Row>
  );
}
