import { Column, Icon, Row, Text } from "../ui";

export function BenefitList({ benefits }) {
  return (
    <Column gap="md">
      {benefits.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <Icon name={icon} size={22} />
          <Text variant="note" grow>
            {text}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
