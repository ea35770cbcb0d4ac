import { HelplineCard } from "../components/support/HelplineCard";
import { SafetyNotice } from "../components/support/SafetyNotice";
import { Card, DetailScreen, SectionHeading, Text } from "../components/ui";
import { HELPLINES } from "../constants/helplines";
import { useLocalSettings } from "../context/TimeContext";
import { getRegion } from "../utils/locale";

function GeneralAdvice() {
  return (
    <Card gap="xs">
      <Text variant="eyebrow" color="accent">
        Wherever you are
      </Text>
      <Text>
        A doctor or pharmacist can point you to local alcohol support. Someone you trust is a good
        first call, too. If you are in danger, call your local emergency number.
      </Text>
    </Card>
  );
}

export default function SupportRoute() {
  const region = getRegion(useLocalSettings().locale);
  const localHelpline = HELPLINES.find((helpline) => helpline.region === region);
  return (
    <DetailScreen title="Get support" subtitle="You don’t need to be in crisis to call.">
      {localHelpline && <HelplineCard helpline={localHelpline} prominent />}
      <GeneralAdvice />
      <SafetyNotice />
      <SectionHeading title={localHelpline ? "In other countries" : "Helplines by country"} />
      {HELPLINES.filter((helpline) => helpline !== localHelpline).map((helpline) => (
        <HelplineCard key={helpline.region} helpline={helpline} />
      ))}
    </DetailScreen>
  );
}
