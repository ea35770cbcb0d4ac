import { Stack } from "expo-router";
import { Column } from "../../components/ui";
import { OnboardingContext } from "../../context/OnboardingContext";
import { useOnboarding } from "../../hooks/useOnboarding";
import { useStackOptions } from "../../hooks/useStackOptions";

export default function OnboardingLayout() {
  const draft = useOnboarding();
  const screenOptions = useStackOptions();
  return (
    <OnboardingContext value={draft}>
      <Column grow testID="onboarding">
        <Stack screenOptions={screenOptions}>
          <Stack.Screen name="index" />
          <Stack.Protected guard={draft.areAnswersValid}>
            <Stack.Screen name="notice" />
          </Stack.Protected>
        </Stack>
      </Column>
    </OnboardingContext>
  );
}
