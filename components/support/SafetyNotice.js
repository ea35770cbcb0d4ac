import { Card, Column, Icon, Row, Text } from "../ui";

const POINTS = [
  {
    icon: "info",
    title: "Morrow is not medical advice",
    text: "It keeps count and keeps you company. It can’t take the place of a doctor or a counsellor.",
  },
  {
    icon: "stethoscope",
    title: "Stopping suddenly can be dangerous",
    text: "If you drink heavily or every day, talk to a doctor before you stop. If you have just stopped and feel shaky, sweaty or sick, talk to one today.",
  },
  {
    icon: "siren",
    title: "When to call for help",
    text: "A seizure, confusion, severe shaking, or seeing or hearing things can be life-threatening. Call emergency services at once.",
  },
];

export function SafetyNotice() {
  return (
    <Card gap="lg">
      {POINTS.map(({ icon, title, text }) => (
        <Row key={title} gap="md" align="flex-start">
          <Icon name={icon} size={22} />
          <Column grow gap="xs">
            <Text variant="cardTitle">{title}</Text>
            <Text color="textMuted">{text}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
