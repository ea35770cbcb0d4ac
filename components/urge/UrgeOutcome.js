import { router } from "expo-router";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useGoBack } from "../../hooks/useGoBack";
import { CenteredSunriseHero } from "../artwork/CenteredSunriseHero";
import { SupportButton } from "../support/SupportButton";
import { Button, CircleButton, Column, Heading, Screen } from "../ui";
import { DoubleTapGuard } from "./DoubleTapGuard";

function OutcomeScreen({ title, subtitle, sunPercent, children }) {
  const goBack = useGoBack();
  useAnnouncement(title);
  const hero = (
    <CenteredSunriseHero percent={sunPercent} tallScale={1.5}>
      <CircleButton icon="x" label="Close" onPress={goBack} />
      <Column justify="center" style={{ flexGrow: 1 }}>
        <Heading title={title} subtitle={subtitle} subtitleColor="text" align="center" />
      </Column>
    </CenteredSunriseHero>
  );
  return <Screen hero={hero} footer={<DoubleTapGuard>{children}</DoubleTapGuard>} />;
}

function CheckInButton({ variant }) {
  return (
    <Button variant={variant} label="Log a check-in" onPress={() => router.replace("/check-in")} />
  );
}

export function UrgeQuestion({ onAnswer }) {
  return (
    <OutcomeScreen
      title="Did the urge pass?"
      subtitle="Either answer is all right."
      sunPercent={25}
    >
      <Button label="Yes, it passed" onPress={() => onAnswer(true)} />
      <Button variant="outline" label="No, not yet" onPress={() => onAnswer(false)} />
    </OutcomeScreen>
  );
}

export function UrgePassed() {
  const goBack = useGoBack();
  return (
    <OutcomeScreen
      title="You rode it out."
      subtitle="It came, you stayed, and it went."
      sunPercent={100}
    >
      <CheckInButton />
      <Button variant="plain" label="Done" onPress={goBack} />
    </OutcomeScreen>
  );
}

export function UrgeOngoing({ onRepeat }) {
  return (
    <OutcomeScreen
      title="Some take longer."
      subtitle="You’re still here, and that counts. Go round again, or let someone keep you company."
      sunPercent={50}
    >
      <Button label="Go another round" onPress={onRepeat} />
      <SupportButton variant="outline" />
      <CheckInButton variant="plain" />
    </OutcomeScreen>
  );
}
