import { router } from "expo-router";
import { ReasonsFields } from "../../components/forms/ReasonsFields";
import { OnboardingStep } from "../../components/onboarding/OnboardingStep";
import { Button } from "../../components/ui";
import { useOnboardingDraft } from "../../context/OnboardingContext";

export default function OnboardingReasonsRoute() {
  const { reasonsForm } = useOnboardingDraft();
  const openNextStep = () => router.navigate("/onboarding/notice");
  return (
    <OnboardingStep
      stepNumber={3}
      title="What is this for?"
      subtitle="Up to five reasons, to read on a hard day. You can also add them later."
      footer={<Button label="Continue" disabled={!reasonsForm.output} onPress={openNextStep} />}
    >
      <ReasonsFields form={reasonsForm} />
    </OnboardingStep>
  );
}
