import { router } from "expo-router";
import { MomentFields } from "../../components/forms/MomentFields";
import { OnboardingStep } from "../../components/onboarding/OnboardingStep";
import { StartPreview } from "../../components/onboarding/StartPreview";
import { Button } from "../../components/ui";
import { useOnboardingDraft } from "../../context/OnboardingContext";

export default function OnboardingStartRoute() {
  const { start } = useOnboardingDraft();
  const openNextStep = () => router.navigate("/onboarding/baseline");
  return (
    <OnboardingStep
      stepNumber={1}
      title="When did you start?"
      subtitle="Today, or any day before. All of it counts."
      footer={<Button label="Continue" disabled={start.error !== null} onPress={openNextStep} />}
    >
      <MomentFields moment={start} />
      <StartPreview start={start} />
    </OnboardingStep>
  );
}
