import Constants from "expo-constants";
import { DataGroup } from "../../components/settings/DataGroup";
import { JourneyGroup } from "../../components/settings/JourneyGroup";
import { LinkRow } from "../../components/settings/LinkRow";
import { PremiumGroup } from "../../components/settings/PremiumGroup";
import { Heading, ListGroup, Screen, Text } from "../../components/ui";

export default function SettingsRoute() {
  return (
    <Screen hasTabBar gap="xl">
      <Heading title="Settings" subtitle="Everything stays on this phone." />
      <JourneyGroup />
      <PremiumGroup />
      <DataGroup />
      <ListGroup title="Help">
        <LinkRow icon="phone" label="Get support" href="/support" />
        <LinkRow icon="stethoscope" label="Medical disclaimer" href="/disclaimer" />
        <LinkRow icon="shieldCheck" label="Privacy" href="/privacy" />
        <LinkRow icon="fileText" label="Terms" href="/terms" />
      </ListGroup>
      <Text variant="label" color="textMuted" align="center">
        Morrow {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
