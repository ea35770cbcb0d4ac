import { Card, Column, DetailScreen, SectionHeading, Text } from "../ui";

export function LegalDocument({ title, subtitle, sections }) {
  return (
    <DetailScreen title={title} subtitle={subtitle}>
      <Card gap="xl">
        {sections.map(({ heading, text }) => (
          <Column key={heading} gap="xs">
            <SectionHeading title={heading} />
            <Text color="textMuted">{text}</Text>
          </Column>
        ))}
      </Card>
    </DetailScreen>
  );
}
