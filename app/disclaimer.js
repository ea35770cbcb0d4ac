import { SafetyNotice } from "../components/support/SafetyNotice";
import { SupportButton } from "../components/support/SupportButton";
import { DetailScreen } from "../components/ui";

export default function DisclaimerRoute() {
  return (
    <DetailScreen title="Medical disclaimer" subtitle="Your safety comes first.">
      <SafetyNotice />
      <SupportButton variant="soft" icon="phone" />
    </DetailScreen>
  );
}
