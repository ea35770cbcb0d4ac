import { RANGES } from "../../constants/limits";
import { spacing } from "../../design";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useGoBack } from "../../hooks/useGoBack";
import { SupportButton } from "../support/SupportButton";
import { CircleButton, FadeIn, Heading, Screen, StepHeader } from "../ui";
import { DoubleTapGuard } from "./DoubleTapGuard";

/** The frame of each urge step, which links to Support below its `actions`. */
export function UrgeScreen({
  stepNumber,
  title,
  subtitle,
  announcement = title,
  actions,
  children,
}) {
  const goBack = useGoBack();
  useAnnouncement(announcement);
  const closeButton = <CircleButton icon="x" label="Close" onPress={goBack} />;
  const header = (
    <StepHeader
      button={closeButton}
      stepNumber={stepNumber}
      stepCount={RANGES.stepsCompleted.maximum}
    />
  );
  const footer = (
    <>
      <DoubleTapGuard>{actions}</DoubleTapGuard>
      <SupportButton variant="plain" />
    </>
  );

  return (
    <Screen hasGradientBackground header={header} footer={footer}>
      <FadeIn style={{ flexGrow: 1, justifyContent: "center", gap: spacing.xl }}>
        <Heading title={title} subtitle={subtitle} subtitleColor="text" align="center" />
        {children}
      </FadeIn>
    </Screen>
  );
}
