import { router, useNavigation } from "expo-router";
import { useDataStatus } from "../context/DataContext";

const FIRST_ROUTE_BY_STATUS = { ready: "/", empty: "/onboarding", failed: "/recovery" };

export function useFirstRoute() {
  return FIRST_ROUTE_BY_STATUS[useDataStatus()];
}

/** Returns a function that leaves the screen, also when a deep link left nothing below it. */
export function useGoBack() {
  const navigation = useNavigation();
  const firstRoute = useFirstRoute();

  return function goBack() {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(firstRoute);
  };
}
