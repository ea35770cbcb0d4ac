import { screen } from "expo-router/testing-library";
import { Circle } from "react-native-svg";
import { buildCheckIn, buildStreaks } from "../../../test/builders";
import { readStoredCollection, renderFreeApp, renderPremiumApp } from "../../../test/renderApp";
import {
  fillField,
  getButton,
  pressButtons,
  pressElement,
  pressTabs,
} from "../../../test/userActions";
import { saveCheckIn } from "../../../test/userFlows";

function getCalendarDay(dateKey) {
  return screen.getByTestId(`calendar-day-${dateKey}`);
}

/** The 1-based position of `cell` among the children of its nearest host ancestor. */
function getColumnNumber(cell) {
  const { parent } = cell;
  return typeof parent.type === "string"
    ? parent.children.indexOf(cell) + 1
    : getColumnNumber(parent);
}

function listJournalDates() {
  return screen
    .queryAllByTestId(/^journal-entry-/)
    .map(({ props }) => props.testID.replace("journal-entry-", ""));
}

describe("the calendar", () => {
  const streaks = buildStreaks("2026-01-10T12:00:00.000Z", "2026-05-10T12:00:00.000Z");

  test.each([
    ["en-GB", 7],
    ["en-US", 1],
  ])("in %s puts 2026-02-01 in column %d", async (locale, expectedColumn) => {
    const options = { locale, now: "2026-02-10T12:00Z" };
    await renderFreeApp("/stats", { streaks: buildStreaks("2026-02-01T12:00:00.000Z") }, options);
    expect(getColumnNumber(getCalendarDay("2026-02-01"))).toBe(expectedColumn);
  });

  test("marks alcohol-free days, the restart and check-ins", async () => {
    await renderFreeApp("/stats", { streaks, checkIns: [buildCheckIn("2026-05-11")] });

    expect(getCalendarDay("2026-05-09")).toHaveAccessibleName(/9, alcohol-free$/);
    expect(getCalendarDay("2026-05-10")).toHaveAccessibleName(/10, restart$/);
    expect(getCalendarDay("2026-05-11")).toHaveAccessibleName(/11, alcohol-free, checked in$/);
  });

  test("opens the check-in of a past day, but not of a future day", async () => {
    await renderFreeApp("/stats");
    expect(getCalendarDay("2026-05-21")).toBeDisabled();

    await pressElement(getCalendarDay("2026-05-12"));
    expect(screen).toHavePathnameWithParams("/check-in?date=2026-05-12");
  });

  test("locks earlier months for a free user", async () => {
    await renderFreeApp("/stats", { streaks });
    await pressButtons("Previous month");

    expect(getButton("See Premium")).toBeOnTheScreen();
    expect(screen.queryByTestId("calendar-day-2026-04-30")).not.toBeOnTheScreen();
  });

  test("jumps from the year to the first month for a premium user", async () => {
    await renderPremiumApp("/stats", { streaks });
    await pressButtons(/show the whole year/, "January 2026, 22 alcohol-free days, 0 check-ins");

    expect(getCalendarDay("2026-01-10")).toHaveAccessibleName(/alcohol-free/);
    expect(getButton("Previous month")).toBeDisabled();
  });
});

test("moods 4, none and 2 are drawn as two points with a gap, and average 3.0", async () => {
  const checkIns = [
    buildCheckIn("2026-05-18", { mood: 4 }),
    buildCheckIn("2026-05-20", { mood: 2 }),
  ];
  await renderPremiumApp("/stats", { checkIns });
  await pressTabs("Trends");

  const chart = screen.getByRole("img", { name: /^Mood over 7 days/ });
  expect(chart.findAllByType(Circle).length).toBe(2);
  expect(screen.getByText("average 3.0")).toBeOnTheScreen();
});

describe("the journal", () => {
  const CHECK_INS = [
    buildCheckIn("2026-05-02", { gratitude: "A long walk" }),
    buildCheckIn("2026-04-28", { tags: ["Stress"] }),
    buildCheckIn("2026-05-19", { gratitude: "Tea with a friend" }),
  ];

  async function renderJournal(checkIns = CHECK_INS) {
    const services = await renderFreeApp("/stats", { checkIns });
    await pressTabs("Journal");
    return services;
  }

  test("lists entries newest first under month headings", async () => {
    await renderJournal();
    expect(listJournalDates()).toEqual(["2026-05-19", "2026-05-02", "2026-04-28"]);
    expect(screen.getByRole("heading", { name: "April 2026" })).toBeOnTheScreen();
  });

  test("searches notes and tags", async () => {
    await renderJournal();
    await fillField("Search notes and triggers", "WALK");
    expect(listJournalDates()).toEqual(["2026-05-02"]);

    await fillField("Search notes and triggers", "stress");
    expect(listJournalDates()).toEqual(["2026-04-28"]);

    await fillField("Search notes and triggers", "coffee");
    expect(screen.getByText("No entries match")).toBeOnTheScreen();
  });

  test("shows an edit after it is saved", async () => {
    await renderJournal();
    await pressButtons(/A long walk/);
    await saveCheckIn("Great");
    expect(getButton("Saturday, May 2, Great, urge 2, A long walk")).toBeOnTheScreen();
  });

  test("deletes an entry only after confirmation", async () => {
    const { storage } = await renderJournal();
    await pressButtons(/A long walk/, "Delete this check-in", "Keep it");
    expect(readStoredCollection(storage, "checkIns")).toHaveLength(3);

    await pressButtons("Delete this check-in", "Delete");
    expect(listJournalDates()).toEqual(["2026-05-19", "2026-04-28"]);
  });

  test("offers the first check-in when it is empty", async () => {
    await renderJournal([]);
    expect(screen.getByText("Your first check-in will appear here")).toBeOnTheScreen();

    await pressButtons("Check in now");
    await saveCheckIn("Good");
    expect(listJournalDates()).toEqual(["2026-05-20"]);
  });
});
