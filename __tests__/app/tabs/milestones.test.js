import { act, screen, within } from "expo-router/testing-library";
import { MILESTONES } from "../../../constants/milestones";
import { buildStreaks, getTimestampDaysAgo, NOW } from "../../../test/builders";
import { setAppState } from "../../../test/deviceEvents";
import {
  advanceTime,
  readStoredCollection,
  relaunchApp,
  renderFreeApp,
  renderPremiumApp,
} from "../../../test/renderApp";
import { pressButtons } from "../../../test/userActions";
import { waitForCelebration } from "../../../test/userFlows";

const DAY_3_STREAKS = buildStreaks(getTimestampDaysAgo(3));

function renderSecondBeforeDay3() {
  return renderPremiumApp("/", { streaks: DAY_3_STREAKS }, { now: NOW - 1000 });
}

describe("a start in 2020, installed in 2026", () => {
  const collections = { streaks: buildStreaks("2020-01-01T12:00:00.000Z"), milestoneUnlocks: [] };
  const options = { now: "2026-01-01T12:00Z" };

  test.each([
    ["free", "7 days", renderFreeApp],
    ["premium", "365 days", renderPremiumApp],
  ])("gives a %s user one celebration, for %s", async (_tier, expectedTitle, renderTier) => {
    const { haptics } = await renderTier("/", collections, options);
    const dialog = await waitForCelebration();
    expect(within(dialog).getByRole("heading")).toHaveTextContent(expectedTitle);

    await pressButtons("Keep going");
    expect(await waitForCelebration()).not.toBeOnTheScreen();
    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test("dates the 1-day badge 2020-01-02 and shows its note", async () => {
    await renderFreeApp("/milestones", collections, options);
    await pressButtons(/^1 day,/);

    expect(screen.getByText("Earned Jan 2, 2020")).toBeOnTheScreen();
    expect(screen.getByText(MILESTONES[0].note)).toBeOnTheScreen();
  });
});

test("a tick and a foreground together at day 3, then a relaunch, celebrate once", async () => {
  const { haptics, storage } = await renderSecondBeforeDay3();
  act(() => jest.advanceTimersByTime(1000));
  await setAppState("active");
  expect(await waitForCelebration()).toHaveTextContent(/3 days/);
  await pressButtons("Keep going");
  expect(await waitForCelebration()).not.toBeOnTheScreen();
  expect(haptics.playSuccess).toHaveBeenCalledTimes(1);

  await relaunchApp(storage);
  expect(await waitForCelebration()).not.toBeOnTheScreen();
  expect(readStoredCollection(storage, "milestoneUnlocks")).toMatchObject([
    { days: 1 },
    { days: 3 },
  ]);
});

test.each([
  ["check-in", "Check in", "Close"],
  ["restart", /Restart gently/, "Not now"],
  ["urge", "I want to drink right now", "Close"],
])("a celebration waits until the %s flow has ended", async (_flow, openName, closeName) => {
  const { haptics } = await renderSecondBeforeDay3();
  await pressButtons(openName);
  await advanceTime(1000);
  expect(await waitForCelebration()).not.toBeOnTheScreen();
  expect(haptics.playSuccess).not.toHaveBeenCalled();

  await pressButtons(closeName);
  expect(await waitForCelebration()).toHaveTextContent(/3 days/);
});

test("an upgrade at day 31 unlocks 14 and 30 days at once", async () => {
  const streaks = buildStreaks(getTimestampDaysAgo(31));
  await renderFreeApp("/milestones", { streaks, milestoneUnlocks: [] });
  await pressButtons(/^30 days.*Premium$/, /^Subscribe/);

  expect(screen.getByTestId("badge-14")).toHaveAccessibleName(/, unlocked/);
  expect(screen.getByTestId("badge-30")).toHaveAccessibleName(/, unlocked/);
  expect(screen.getByTestId("badge-60")).toHaveAccessibleName(/, locked/);
});

test("a badge lists each streak that earned it", async () => {
  const streaks = buildStreaks(getTimestampDaysAgo(30), getTimestampDaysAgo(10));
  await renderFreeApp("/milestones", { streaks });
  await pressButtons(/^7 days,/);

  expect(screen.getByText("Earned Apr 27, 2026")).toBeOnTheScreen();
  expect(screen.getByText("In the streak from Apr 20, 2026")).toBeOnTheScreen();
  expect(screen.getByText("Earned May 17, 2026")).toBeOnTheScreen();
  expect(screen.getByText("In your current streak")).toBeOnTheScreen();
});
