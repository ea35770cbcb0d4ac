import { NOW } from "../../test/builders";
import { getGreeting } from "../../utils/greeting";

test.each([
  ["America/New_York", "morning"],
  ["Europe/Berlin", "afternoon"],
  ["Asia/Tokyo", "evening"],
  ["Pacific/Auckland", "night"],
])("at noon UTC, the greeting in %s is for the %s", (timeZone, expectedWord) => {
  expect(getGreeting(NOW, timeZone)).toContain(expectedWord);
});
