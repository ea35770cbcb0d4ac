import { screen } from "expo-router/testing-library";
import { buildCheckIn, buildStreaks, getTimestampDaysAgo } from "../../test/builders";
import {
  readStoredCollection,
  renderApp,
  renderFreeApp,
  renderPremiumApp,
} from "../../test/renderApp";
import {
  adjustUrge,
  fillField,
  getButton,
  pressButtons,
  pressControl,
  pressTabs,
} from "../../test/userActions";
import {
  completeUrgeSteps,
  pressUrgeButtons,
  deleteAllData,
  saveCheckIn,
  submitOnboarding,
} from "../../test/userFlows";

test("1. onboarding with a start 2 days ago shows its figures on Home", async () => {
  await renderApp();
  await submitOnboarding(getTimestampDaysAgo(2));

  expect(screen.getByTestId("counter-days")).toHaveTextContent("2");
  expect(screen.getByTestId("money-saved")).toHaveTextContent("$40.00");
  expect(screen.getByTestId("calories-avoided")).toHaveTextContent("1,200");
  expect(screen.getByTestId("drinks-avoided")).toHaveTextContent("8");
});

test("2. at day 3 a free user has two badges, and a premium badge opens the Paywall", async () => {
  const streaks = buildStreaks(getTimestampDaysAgo(3));
  await renderFreeApp("/", { streaks, milestoneUnlocks: [] });
  await pressTabs("Milestones");

  expect(screen.getByTestId("badge-1")).toHaveAccessibleName(/, unlocked/);
  expect(screen.getByTestId("badge-3")).toHaveAccessibleName(/, unlocked/);
  expect(screen.getByTestId("badge-7")).toHaveAccessibleName(/, locked/);
  for (const days of [14, 30, 60, 90, 180, 365]) {
    expect(screen.getByTestId(`badge-${days}`)).toHaveAccessibleName(/, Premium$/);
  }

  await pressButtons(/^14 days/);
  expect(screen).toHavePathname("/paywall");
});

test("3. a restart zeroes the counter and keeps the longest streak and the total", async () => {
  const streaks = buildStreaks(getTimestampDaysAgo(30), getTimestampDaysAgo(10));
  await renderFreeApp("/", { streaks });
  await pressButtons(/Restart gently/, "Begin again");
  expect(screen.getByTestId("counter-days")).toHaveTextContent("0");

  await pressTabs("Stats");
  expect(screen.getByTestId("longest-streak")).toHaveTextContent("20");
  expect(screen.getByTestId("total-days")).toHaveTextContent("30");
});

test("4. a second check-in on one day edits the first", async () => {
  const checkIn = buildCheckIn("2026-05-20", { mood: 2, gratitude: "Tea" });
  const { storage } = await renderFreeApp("/", { checkIns: [checkIn] });
  await pressButtons("Edit today’s check-in");
  expect(screen.getByRole("radio", { name: "Low" })).toBeChecked();
  expect(screen.getByTestId("gratitude-input")).toHaveDisplayValue("Tea");

  await saveCheckIn("Great");
  expect(readStoredCollection(storage, "checkIns")).toMatchObject([
    { id: checkIn.id, date: "2026-05-20", mood: 5, gratitude: "Tea" },
  ]);
});

test("5. Save is disabled until a mood is chosen", async () => {
  await renderFreeApp();
  await pressButtons("Check in");
  expect(getButton("Save check-in")).toBeDisabled();

  await pressControl("radio", "Okay");
  expect(getButton("Save check-in")).toBeEnabled();
});

test("6. a finished urge flow is recorded and counted in Stats", async () => {
  const { storage } = await renderPremiumApp("/stats");
  await pressTabs("Trends");
  expect(screen.getByTestId("urge-count")).toHaveTextContent("0");

  await pressTabs("Home");
  await pressButtons("I want to drink right now");
  await completeUrgeSteps();
  await pressUrgeButtons("Yes, it passed", "Done");
  await pressTabs("Stats");

  expect(readStoredCollection(storage, "urgeEvents")).toMatchObject([
    { stepsCompleted: 4, passed: true },
  ]);
  expect(screen.getByTestId("urge-count")).toHaveTextContent("1");
});

test("7. trigger bars count each tag over 30 days", async () => {
  const checkIns = [
    buildCheckIn("2026-04-25", { tags: ["Stress"] }),
    buildCheckIn("2026-05-02", { tags: ["Party"] }),
    buildCheckIn("2026-05-10", { tags: ["Stress"] }),
    buildCheckIn("2026-05-20", { tags: ["Stress"] }),
  ];
  await renderPremiumApp("/stats", { checkIns });
  await pressTabs("Trends");
  await pressControl("radio", "30 days");

  expect(screen.getByTestId("trigger-count-Stress")).toHaveTextContent("3");
  expect(screen.getByTestId("trigger-count-Party")).toHaveTextContent("1");
});

test("8. a goal shows 50%, then is reached and capped when savings pass its target", async () => {
  await renderPremiumApp("/motivation", { streaks: buildStreaks(getTimestampDaysAgo(2.5)) });
  await pressButtons("Choose a reward");
  await fillField("What would you like?", "A bicycle");
  await fillField("What does it cost?", "100");
  await pressButtons("Save reward");
  expect(screen.getByTestId("goal-percent")).toHaveTextContent("50%");
  expect(screen.queryByText("Goal reached")).not.toBeOnTheScreen();

  await pressTabs("Settings");
  await pressButtons(/^Usual drinking/);
  await fillField("Cost per drink", "15");
  await pressButtons("Save");
  await pressTabs("Motivation");
  expect(screen.getByText("Goal reached")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 100, max: 100 });
});

test("9. buying offline says that the store is unavailable and leaves premium off", async () => {
  const { connectivity } = await renderFreeApp("/settings");
  connectivity.isOffline.mockResolvedValue(true);
  await pressButtons("Morrow Premium, Not active", /^Subscribe/);
  expect(screen.getByRole("alert")).toHaveTextContent("Store unavailable, try again later");

  await pressButtons("Close");
  expect(getButton("Morrow Premium, Not active")).toBeOnTheScreen();
});

test("10. export shares a .json file with schemaVersion 1 and every check-in", async () => {
  const checkIns = [buildCheckIn("2026-05-18"), buildCheckIn("2026-05-19", { gratitude: "Tea" })];
  const { files } = await renderPremiumApp("/settings", { checkIns });
  await pressButtons("Export", "Export backup");

  const [{ name, text }] = files.shareFile.mock.lastCall;
  expect(name).toMatch(/\.json$/);
  expect(JSON.parse(text)).toMatchObject({ schemaVersion: 1, checkIns });
});

test("11. Delete all opens Onboarding, and the journal is empty afterwards", async () => {
  await renderFreeApp("/settings", { checkIns: [buildCheckIn("2026-05-19")] });
  await deleteAllData();
  expect(screen.getByTestId("onboarding")).toBeOnTheScreen();

  await submitOnboarding(getTimestampDaysAgo(0));
  await pressTabs("Stats", "Journal");
  expect(screen.getByText("Your first check-in will appear here")).toBeOnTheScreen();
});

test("12. a check-in with urge 9 shows a support card that links to the Urge screen", async () => {
  await renderFreeApp();
  await pressButtons("Check in");
  adjustUrge("increment", 9);
  await saveCheckIn("Low");
  expect(screen.getByText(/local support service/)).toBeOnTheScreen();

  await pressButtons("Help me through it");
  expect(screen).toHavePathname("/urge");
});
