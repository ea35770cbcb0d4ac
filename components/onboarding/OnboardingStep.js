import { useGoBack } from "../../hooks/useGoBack";
import { CircleButton, Heading, Screen, StepHeader } from "../ui";

const STEP_COUNT = 4;

export function OnboardingStep({ stepNumber, title, subtitle, footer, children }) {
  const goBack = useGoBack();
  const backButton = <CircleButton icon="chevronLeft" label="Back" onPress={goBack} />;
  return (
    <Screen
      header={<StepHeader button={backButton} stepNumber={stepNumber} stepCount={STEP_COUNT} />}
      footer={footer}
    >
      <Heading title={title} subtitle={subtitle} />
      {children}
    </Screen>
  );
}
