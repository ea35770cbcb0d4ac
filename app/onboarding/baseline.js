import { router } from "expo-router";
import { BaselineFields } from "../../components/forms/BaselineFields";
import { OnboardingStep } from "../../components/onboarding/OnboardingStep";
import { Button } from "../../components/ui";
import { useOnboardingDraft } from "../../context/OnboardingContext";

export default function OnboardingBaselineRoute() {
  const { baselineForm } = useOnboardingDraft();
  const submitStep = () => baselineForm.submitForm(() => router.navigate("/onboarding/reasons"));
  return (
    <OnboardingStep
      stepNumber={2}
      title="What was a usual day?"
      subtitle="A rough guess is fine. You can change it later."
      footer={<Button label="Continue" onPress={submitStep} />}
    >
      <BaselineFields form={baselineForm} />
    </OnboardingStep>
  );
}
