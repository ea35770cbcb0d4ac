import { OnboardingStep } from "../../components/onboarding/OnboardingStep";
import { SafetyNotice } from "../../components/support/SafetyNotice";
import { Button, CheckRow, SaveErrorNotice } from "../../components/ui";
import { useOnboardingDraft } from "../../context/OnboardingContext";

export default function OnboardingNoticeRoute() {
  const { isAcknowledged, setIsAcknowledged, saveAnswers, isSaving, saveError } =
    useOnboardingDraft();
  const footer = (
    <>
      <SaveErrorNotice error={saveError} />
      <Button
        label="Start my counter"
        disabled={!isAcknowledged}
        busy={isSaving}
        onPress={saveAnswers}
      />
    </>
  );

  return (
    <OnboardingStep
      stepNumber={4}
      title="Your safety comes first"
      subtitle="Please read this, then tick the box below it."
      footer={footer}
    >
      <SafetyNotice />
      <CheckRow
        label="I understand that Morrow is not medical advice"
        checked={isAcknowledged}
        onToggle={() => setIsAcknowledged(!isAcknowledged)}
      />
    </OnboardingStep>
  );
}
