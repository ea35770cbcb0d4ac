import { getDateTimeFormat } from "./locale";

export function getGreeting(now, timeZone) {
  const hourFormat = getDateTimeFormat("en-GB", { timeZone, hour: "2-digit", hour12: false });
  const hour = Number.parseInt(hourFormat.format(now), 10) % 24;
  if (hour < 5) return "Hello, night owl";
  if (hour < 12) return "Good morning";
  if (hour < 18) return "Good afternoon";
  return "Good evening";
}
