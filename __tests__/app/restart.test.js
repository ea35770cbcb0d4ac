import { act, fireEvent, screen } from "expo-router/testing-library";
import { buildStreaks, getTimestampDaysAgo } from "../../test/builders";
import { resumeApp } from "../../test/deviceEvents";
import { advanceTime, readStoredCollection, renderFreeApp } from "../../test/renderApp";
import {
  fillField,
  getButton,
  pickInstant,
  pressButtons,
  pressTabs,
  queryButton,
} from "../../test/userActions";
import { waitForCelebration } from "../../test/userFlows";

const REASON_LABEL = "What was going on? (optional)";
const DATE_FIELD = /^When did it happen/;
const TIME_FIELD = /^Time,/;

async function renderRestartSheet(collections) {
  const services = await renderFreeApp("/", collections);
  await pressButtons(/Restart gently/);
  return services;
}

describe("the Restart sheet", () => {
  test("restarts once on a double tap", async () => {
    const { storage } = await renderRestartSheet();
    const button = getButton("Begin again");
    // One batch, so that the second press arrives before the button is disabled.
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(readStoredCollection(storage, "streaks")).toHaveLength(2);
    expect(screen).toHavePathname("/");
  });

  test("takes an untouched slip as the moment of confirmation", async () => {
    const { storage } = await renderRestartSheet();
    await resumeApp("2026-05-20T12:07:30Z");
    await pressButtons("Begin again");
    expect(readStoredCollection(storage, "streaks")[1].startAt).toBe("2026-05-20T12:07:30.000Z");
  });

  test("with a slip 3 days ago at day 10 gives current 3, longest 7 and total 10", async () => {
    await renderRestartSheet();
    await pickInstant(DATE_FIELD, getTimestampDaysAgo(3));
    await pressButtons("Begin again");
    expect(screen.getByTestId("counter-days")).toHaveTextContent("3");

    await pressTabs("Stats");
    expect(screen.getByTestId("longest-streak")).toHaveTextContent("7");
    expect(screen.getByTestId("total-days")).toHaveTextContent("10");
  });

  test.each([
    ["in the future", "2026-05-20T12:01Z"],
    ["too early", "2026-05-10T11:59Z"],
  ])("rejects a slip that is %s", async (expectedMessage, slipTimestamp) => {
    await renderRestartSheet();
    await pickInstant(TIME_FIELD, slipTimestamp);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage, { exact: false });
    expect(getButton("Begin again")).toBeDisabled();
  });

  test("clamps a slip in the same minute as the start to the start", async () => {
    const startAt = "2026-05-20T09:15:42.000Z";
    const { storage } = await renderRestartSheet({ streaks: buildStreaks(startAt) });
    await pickInstant(TIME_FIELD, "2026-05-20T09:15Z");
    await pressButtons("Begin again");
    expect(readStoredCollection(storage, "streaks")).toMatchObject([
      { endAt: startAt },
      { startAt },
    ]);
  });

  test("keeps the reason after a failed write, and saves it on retry", async () => {
    const { storage } = await renderRestartSheet();
    await fillField(REASON_LABEL, "A wedding");
    storage.shouldFailWrite = () => true;
    await pressButtons("Begin again");
    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t save/);
    expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue("A wedding");

    storage.shouldFailWrite = () => false;
    await pressButtons("Begin again");
    expect(screen).toHavePathname("/");
    expect(readStoredCollection(storage, "streaks")).toMatchObject([
      { restartReason: "A wedding" },
      { endAt: null },
    ]);
  });

  test("asks before it discards a typed reason", async () => {
    const { storage } = await renderRestartSheet();
    await fillField(REASON_LABEL, "A wedding");
    await pressButtons("Not now", "Keep editing");
    expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue("A wedding");

    await pressButtons("Not now", "Discard changes");
    expect(screen).toHavePathname("/");
    expect(readStoredCollection(storage, "streaks")).toHaveLength(1);
  });
});

describe("after a restart", () => {
  test("Home offers Undo, whose confirmation shows the resulting count", async () => {
    await renderRestartSheet();
    await pressButtons("Begin again");
    expect(queryButton("Change start")).not.toBeOnTheScreen();

    await pressButtons("Undo restart");
    expect(screen.getByText(/goes back to 10 days/)).toBeOnTheScreen();

    await pressButtons("Yes, undo it");
    expect(screen.getByTestId("counter-days")).toHaveTextContent("10");
    expect(queryButton("Undo restart")).not.toBeOnTheScreen();
  });

  test("Home offers Change start if the slip was backdated", async () => {
    await renderRestartSheet();
    await pickInstant(DATE_FIELD, getTimestampDaysAgo(3));
    await pressButtons("Begin again", "Change start");
    expect(screen).toHavePathname("/settings/start");
  });

  test("Undo in Settings restores 10 days and one streak, with no repeated celebration", async () => {
    const { storage } = await renderRestartSheet();
    await pressButtons("Begin again");
    await pressTabs("Settings");
    await pressButtons("Undo the last restart", "Yes, undo it");
    await pressTabs("Home");

    expect(screen.getByTestId("counter-days")).toHaveTextContent("10");
    expect(readStoredCollection(storage, "streaks")).toMatchObject([{ endAt: null }]);
    expect(await waitForCelebration()).not.toBeOnTheScreen();
  });
});
