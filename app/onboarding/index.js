import { router } from "expo-router";
import { WelcomeHero } from "../../components/onboarding/WelcomeHero";
import { Button, Card, FeatureRow, Screen, Text } from "../../components/ui";

const FEATURES = [
  {
    icon: "sunrise",
    title: "Watch it add up",
    description: "Your days, your money, your milestones.",
  },
  {
    icon: "heartHandshake",
    title: "A slip erases nothing",
    description: "Every alcohol-free day stays yours.",
  },
  {
    icon: "lock",
    title: "Private by design",
    description: "No account. It all stays on this phone.",
  },
];

export default function WelcomeRoute() {
  const footer = (
    <>
      <Button label="Let’s begin" onPress={() => router.navigate("/onboarding/start")} />
      <Button
        variant="link"
        label="Import a backup"
        onPress={() => router.navigate("/settings/import")}
      />
    </>
  );

  return (
    <Screen gap="md" hero={<WelcomeHero />} footer={footer}>
      <Text role="heading" variant="title">
        Brighter mornings,{"\n"}one day at a time.
      </Text>
      {FEATURES.map((feature) => (
        <Card key={feature.title} padding="md">
          <FeatureRow {...feature} />
        </Card>
      ))}
    </Screen>
  );
}
