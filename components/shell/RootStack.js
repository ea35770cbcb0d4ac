import { Stack } from "expo-router";
import { useDataStatus } from "../../context/DataContext";
import { useStackOptions } from "../../hooks/useStackOptions";

const SHEET_OPTIONS = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
};

/** A link to a route that the data's status excludes opens the first route that it allows. */
export function RootStack() {
  const status = useDataStatus();
  const screenOptions = useStackOptions();
  if (status === "loading") return null;

  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={status === "ready"}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="restart" options={SHEET_OPTIONS} />
        <Stack.Screen name="check-in" />
        <Stack.Screen name="urge" />
        <Stack.Screen name="goal" />
        <Stack.Screen name="favourites" />
        <Stack.Screen name="paywall" />
        <Stack.Screen name="settings/start" />
        <Stack.Screen name="settings/baseline" />
        <Stack.Screen name="settings/reasons" />
        <Stack.Screen name="settings/theme" />
        <Stack.Screen name="settings/export" />
      </Stack.Protected>
      <Stack.Protected guard={status === "empty"}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={status === "failed"}>
        <Stack.Screen name="recovery" />
      </Stack.Protected>
      <Stack.Protected guard={status !== "empty"}>
        <Stack.Screen name="settings/delete" />
      </Stack.Protected>
    </Stack>
  );
}
