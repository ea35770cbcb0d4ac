import fs from "node:fs";
import path from "node:path";
import { render, screen, testRouter } from "expo-router/testing-library";
import { Pressable, Text, TextInput, View } from "react-native";
import quotes from "../../assets/content/quotes.json";
import { listAccessibilityViolations } from "../../test/accessibilityAudit";
import { buildCheckIn, buildProfile, buildStreaks, getTimestampDaysAgo } from "../../test/builders";
import { advanceTime, renderApp, renderFreeApp, renderPremiumApp } from "../../test/renderApp";
import { adjustUrge, fillField, pressButtons, pressTabs } from "../../test/userActions";
import { pressUrgeButtons } from "../../test/userFlows";

const ROUTE_PATHS = fs
  .readdirSync("app", { recursive: true })
  .filter((fileName) => fileName.endsWith(".js") && !fileName.endsWith("_layout.js"))
  .map((fileName) => {
    const segments = fileName.replace(/\.js$/, "").split(path.sep);
    return `/${segments.filter((name) => name !== "index" && !name.startsWith("(")).join("/")}`;
  });
const ONBOARDING_PATHS = ROUTE_PATHS.filter((routePath) => routePath.startsWith("/onboarding"));
const PROFILE_PATHS = ROUTE_PATHS.filter(
  (routePath) => !ONBOARDING_PATHS.includes(routePath) && routePath !== "/recovery",
);

const COLLECTIONS = {
  profile: buildProfile({ reasons: ["My daughter", "Sleep"] }),
  streaks: buildStreaks(getTimestampDaysAgo(60), getTimestampDaysAgo(10)),
  checkIns: [
    buildCheckIn("2026-05-18", { mood: 4, urge: 1, tags: ["Stress"], gratitude: "Tea" }),
    buildCheckIn("2026-05-20", { mood: 2, urge: 9, tags: ["Stress"] }),
  ],
  triggerTags: [{ id: "tag", label: "Payday", builtIn: false }],
  goals: [
    {
      id: "goal",
      title: "A bicycle",
      targetAmount: 4000,
      emoji: "🚲",
      createdAt: getTimestampDaysAgo(5),
      reachedAt: null,
    },
  ],
  quoteFavourites: [{ quoteId: quotes[0].id }],
};

describe.each([
  ["free", renderFreeApp],
  ["premium", renderPremiumApp],
])("for a %s user", (_tier, renderTier) => {
  test.each(PROFILE_PATHS)("%s is accessible", async (routePath) => {
    await renderTier(routePath, COLLECTIONS);
    expect(screen).toHavePathname(routePath);
    expect(listAccessibilityViolations()).toEqual([]);
  });

  test.each(["Trends", "Journal"])("the %s section of Stats is accessible", async (sectionName) => {
    await renderTier("/stats", COLLECTIONS);
    await pressTabs(sectionName);
    expect(listAccessibilityViolations()).toEqual([]);
  });
});

test.each(ONBOARDING_PATHS)("%s is accessible", async (routePath) => {
  await renderApp({ path: "/onboarding/baseline" });
  await fillField("Cost per drink", "5");
  testRouter.navigate(routePath);
  expect(listAccessibilityViolations()).toEqual([]);
});

test("/recovery is accessible", async () => {
  await renderFreeApp("/recovery", { checkIns: "damaged" });
  await pressButtons("Try again");
  expect(listAccessibilityViolations()).toEqual([]);
});

test.each([
  ["the year view", "/stats", /show the whole year/],
  ["a badge's detail", "/milestones", /^7 days,/],
  ["the custom tag editor", "/check-in", "Your own"],
  ["the currency list", "/settings/baseline", /^Currency/],
  ["a confirmation", "/settings", "Undo the last restart"],
])("%s is accessible", async (_state, routePath, buttonName) => {
  await renderPremiumApp(routePath, COLLECTIONS);
  await pressButtons(buttonName);
  expect(listAccessibilityViolations()).toEqual([]);
});

test.each(["Yes, it passed", "No, not yet"])(
  'each urge step up to "%s" is accessible',
  async (answer) => {
    await renderPremiumApp("/urge", COLLECTIONS);
    for (const name of [
      "Skip breathing",
      "Continue",
      "Edit list",
      "Continue",
      "Next reason",
      "Continue",
      answer,
    ]) {
      await pressUrgeButtons(name);
      expect(listAccessibilityViolations()).toEqual([]);
    }
  },
);

test("the audit reports a missing role, a missing name and limited text scaling", () => {
  render(
    <View>
      <Pressable testID="no-role" aria-label="Save" onPress={() => {}} />
      <Pressable testID="no-name" role="button" onPress={() => {}} />
      <TextInput testID="no-label" />
      <Text testID="limited" maxFontSizeMultiplier={1.2} />
    </View>,
  );
  expect(listAccessibilityViolations()).toEqual([
    'View "no-role" has no role',
    'View "no-name" has no name',
    'TextInput "no-label" has no name',
    'Text "limited" does not scale to 200%',
  ]);
});

test("the counter is one element whose label does not change each second", async () => {
  await renderFreeApp();
  expect(screen.getByRole("timer")).toHaveAccessibleName("10 days and 0 hours alcohol-free");

  await advanceTime(61_000);
  expect(screen.getByTestId("counter-seconds")).toHaveTextContent("01");
  expect(screen.getByRole("timer")).toHaveAccessibleName("10 days and 0 hours alcohol-free");
});

test("the urge slider is adjustable from 0 to 10", async () => {
  await renderFreeApp("/check-in");
  const slider = screen.getByRole("adjustable", { name: "Urge to drink" });
  adjustUrge("decrement", 1);
  expect(slider).toHaveAccessibilityValue({ min: 0, max: 10, now: 0 });

  adjustUrge("increment", 11);
  expect(slider).toHaveAccessibilityValue({ now: 10, text: /^10 of 10/ });

  adjustUrge("decrement", 1);
  expect(slider).toHaveAccessibilityValue({ now: 9 });
});

test("each chart has a text summary", async () => {
  await renderPremiumApp("/stats", COLLECTIONS);
  await pressTabs("Trends");

  for (const name of [
    /^Mood over 7 days.*average 3.0 out of 5, lowest 2, highest 4, latest 2$/,
    /^Urge over 7 days.*average 5.0 out of 10, lowest 1, highest 9, latest 9$/,
    "Stress, 2 check-ins, average mood 3.0",
  ]) {
    expect(screen.getByRole("img", { name })).toBeOnTheScreen();
  }
});
