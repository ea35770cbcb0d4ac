import { LockedState } from "../paywall/LockedState";
import { SupportButton } from "../support/SupportButton";
import { Card, DetailScreen, Text } from "../ui";

export function UrgeLockedState() {
  return (
    <DetailScreen title="This will pass." subtitle="You opened this instead. That matters.">
      <Card gap="lg" padding="xl">
        <Text variant="quote">
          You don’t have to decide anything right now. Sit down, breathe out slowly, and give it ten
          minutes.
        </Text>
        <SupportButton icon="phone" />
      </Card>
      <LockedState feature="urge" buttonVariant="soft" />
    </DetailScreen>
  );
}
