import { router } from "expo-router";

export function openCheckIn(dateKey) {
  router.navigate({ pathname: "/check-in", params: { date: dateKey } });
}
