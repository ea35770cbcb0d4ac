import { router } from "expo-router";
import { useWindowDimensions } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { useGoBack } from "../../hooks/useGoBack";
import { Sun } from "../artwork/Sun";
import { SupportButton } from "../support/SupportButton";
import { Button, Column } from "../ui";
import { UrgeScreen } from "./UrgeScreen";

function OutcomeScreen({ actions, discPercent, ...headingProps }) {
  const { colors } = useAppTheme();
  const size = Math.min(280, useWindowDimensions().height * 0.3);
  return (
    <UrgeScreen actions={<Column gap="sm">{actions}</Column>} {...headingProps}>
      <Column aria-hidden align="center">
        <Sun size={size} colors={colors} discPercent={discPercent} haloColor={colors.sunBottom} />
      </Column>
    </UrgeScreen>
  );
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
      discPercent={50}
      actions={
        <>
          <Button label="Yes, it passed" onPress={() => onAnswer(true)} />
          <Button variant="outline" label="No, not yet" onPress={() => onAnswer(false)} />
        </>
      }
    />
  );
}

export function UrgePassed() {
  const goBack = useGoBack();
  return (
    <OutcomeScreen
      title="You rode it out."
      subtitle="It came, you stayed, and it went. Remember that next time."
      discPercent={68}
      actions={
        <>
          <CheckInButton />
          <Button variant="plain" label="Done" onPress={goBack} />
        </>
      }
    />
  );
}

export function UrgeOngoing({ onRepeat }) {
  return (
    <OutcomeScreen
      title="Some take longer."
      subtitle="You’re still here, and that counts. Go round again, or let someone keep you company."
      discPercent={50}
      actions={
        <>
          <Button label="Go another round" onPress={onRepeat} />
          <SupportButton variant="outline" />
          <CheckInButton variant="plain" />
        </>
      }
    />
  );
}
