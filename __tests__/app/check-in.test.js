import { screen } from "expo-router/testing-library";
import { buildCheckIn, buildStreaks } from "../../test/builders";
import { pressAndroidBack, resumeApp, swipeBackOnGuardedScreen } from "../../test/deviceEvents";
import { readStoredCollection, renderFreeApp } from "../../test/renderApp";
import {
  adjustUrge,
  fillField,
  getButton,
  pressButtons,
  pressControl,
  pressElement,
  pressTabs,
  queryButton,
} from "../../test/userActions";
import { saveCheckIn } from "../../test/userFlows";

const NOTE_LABEL = "One thing you’re grateful for";

async function renderCheckIn(collections, options) {
  const services = await renderFreeApp("/", collections, options);
  await pressElement(screen.getByTestId("check-in-open"));
  return services;
}

async function addCustomTag(label) {
  await pressButtons("Your own");
  await fillField("Your own trigger", label);
  await pressButtons("Add");
}

describe("the date", () => {
  test("stays the earlier one when opened at 23:58 and saved at 00:02", async () => {
    const { storage } = await renderFreeApp("/check-in", {}, { now: "2026-05-20T23:58Z" });
    await resumeApp("2026-05-21T00:02Z");
    expect(screen.getByText("Yesterday, May 20")).toBeOnTheScreen();

    await saveCheckIn("Good");
    expect(readStoredCollection(storage, "checkIns")).toMatchObject([{ date: "2026-05-20" }]);
  });

  test("is the same at 09:00 and 20:00 in Chicago", async () => {
    const { storage } = await renderCheckIn(
      { streaks: buildStreaks("2026-01-05T12:00:00.000Z") },
      { now: "2026-01-15T09:00-06:00", timeZone: "America/Chicago" },
    );
    await saveCheckIn("Low");
    await resumeApp("2026-01-15T20:00-06:00");
    await pressButtons("Edit today’s check-in");
    await saveCheckIn("Good");

    expect(readStoredCollection(storage, "checkIns")).toMatchObject([
      { date: "2026-01-15", mood: 4 },
    ]);
  });

  test("saved in Auckland is listed in Honolulu, and read-only until it arrives", async () => {
    const options = { now: "2026-06-10T09:00+12:00", timeZone: "Pacific/Auckland" };
    const { regionalSettings } = await renderCheckIn({}, options);
    await saveCheckIn("Good");
    regionalSettings.timeZone = "Pacific/Honolulu";
    await resumeApp("2026-06-09T22:00-10:00");
    await pressTabs("Stats");
    expect(screen.getByTestId("calendar-day-2026-06-09")).toHaveAccessibleName(/today/);

    await pressTabs("Journal");
    await pressButtons(/^Wednesday, June 10, Good/);
    expect(screen.getByText(/You can edit the entry when it arrives/)).toBeOnTheScreen();
    expect(queryButton("Save check-in")).not.toBeOnTheScreen();

    await pressButtons("Back");
    await resumeApp("2026-06-10T07:00-10:00");
    await pressButtons(/^Wednesday, June 10, Good/);
    expect(getButton("Save check-in")).toBeEnabled();
  });

  test.each([
    ["2026-05-21", "That day is still ahead"],
    ["2026-02-30", "That isn’t a date Morrow knows"],
    ["yesterday", "That isn’t a date Morrow knows"],
  ])("%s cannot have a check-in", async (date, expectedMessage) => {
    await renderFreeApp(`/check-in?date=${date}`);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(queryButton("Save check-in")).not.toBeOnTheScreen();
  });
});

describe("a custom tag", () => {
  test('" stress " selects the built-in Stress', async () => {
    await renderFreeApp("/check-in");
    await addCustomTag(" stress ");

    const chip = screen.getByRole("checkbox", { name: /stress/i });
    expect(chip).toHaveAccessibleName("Stress");
    expect(chip).toBeChecked();
  });

  test("of 29 letters and an emoji is saved whole", async () => {
    const label = `${"a".repeat(29)}😊`;
    const { storage } = await renderFreeApp("/check-in");
    await addCustomTag(label);
    await saveCheckIn("Good");
    expect(readStoredCollection(storage, "checkIns")[0].tags).toEqual([label]);
  });

  test("can be removed, and past check-ins keep it", async () => {
    const { storage } = await renderFreeApp("/check-in", {
      triggerTags: [{ id: "tag", label: "Payday", builtIn: false }],
      checkIns: [buildCheckIn("2026-05-01", { tags: ["Payday"] })],
    });
    await pressButtons("Your own", "Remove Payday");

    expect(screen.queryByRole("checkbox", { name: "Payday" })).not.toBeOnTheScreen();
    expect(readStoredCollection(storage, "triggerTags")).toEqual([]);
    expect(readStoredCollection(storage, "checkIns")[0].tags).toEqual(["Payday"]);
  });
});

test("a note of 501 characters is kept, flagged and not saved", async () => {
  const note = "a".repeat(501);
  await renderFreeApp("/check-in");
  await pressControl("radio", "Good");
  await fillField(NOTE_LABEL, note);

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(note);
  expect(screen.getByLabelText(NOTE_LABEL)).not.toHaveProp("maxLength");
  expect(screen.getByRole("alert")).toHaveTextContent("That’s 1 character too long.");
  expect(getButton("Save check-in")).toBeDisabled();
});

test("a failed write says so and keeps the input", async () => {
  const { storage } = await renderFreeApp("/check-in");
  storage.shouldFailWrite = () => true;
  await fillField(NOTE_LABEL, "Tea");
  await saveCheckIn("Good");

  expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t save/);
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Tea");
});

test("an urge of 9 saved from Stats opens Home with the support card", async () => {
  await renderFreeApp("/stats");
  await pressButtons(/^Tuesday, May 19/);
  adjustUrge("increment", 9);
  await saveCheckIn("Low");

  expect(screen).toHavePathname("/");
  expect(getButton("Help me through it")).toBeOnTheScreen();
});

describe("leaving", () => {
  test.each([
    ["the Close button", () => pressButtons("Close")],
    ["Android Back", pressAndroidBack],
    ["the iOS back swipe", swipeBackOnGuardedScreen],
  ])("by %s asks before it discards changes", async (_method, leaveScreen) => {
    const { storage } = await renderCheckIn();
    await fillField(NOTE_LABEL, "Tea");
    await leaveScreen();
    await pressButtons("Keep editing");
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Tea");

    await leaveScreen();
    await pressButtons("Discard changes");
    expect(screen).toHavePathname("/");
    expect(readStoredCollection(storage, "checkIns")).toEqual([]);
  });

  test("without changes asks nothing", async () => {
    await renderCheckIn();
    await pressAndroidBack();
    expect(screen).toHavePathname("/");
  });
});
