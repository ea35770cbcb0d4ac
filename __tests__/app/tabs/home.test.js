import { screen } from "expo-router/testing-library";
import { HOUR_MS } from "../../../constants/time";
import { buildCheckIn, buildStreaks, getTimestampDaysAgo, NOW } from "../../../test/builders";
import { resumeApp, setAppState } from "../../../test/deviceEvents";
import { advanceTime, readStoredCollection, renderFreeApp } from "../../../test/renderApp";
import { getButton, pressButtons, pressTabs, queryButton } from "../../../test/userActions";
import { saveCheckIn } from "../../../test/userFlows";

describe("the counter", () => {
  test("ticks every second", async () => {
    await renderFreeApp();
    await advanceTime(3000);
    expect(screen.getByTestId("counter-seconds")).toHaveTextContent("03");
  });

  test("shows zeros and a note when the clock is an hour before the start", async () => {
    const streaks = buildStreaks(getTimestampDaysAgo(0));
    await renderFreeApp("/", { streaks }, { now: NOW - HOUR_MS });

    expect(screen.getByRole("alert")).toHaveTextContent(/phone’s clock/);
    for (const unit of ["days", "hours", "minutes", "seconds"]) {
      expect(screen.getByTestId(`counter-${unit}`)).toHaveTextContent(/^0+$/);
    }
    expect(screen.getByTestId("money-saved")).toHaveTextContent("$0.00");
    expect(screen.getByTestId("calories-avoided")).toHaveTextContent("0");
    expect(screen.getByTestId("drinks-avoided")).toHaveTextContent("0");
  });

  test("shows 11,323 days for a start in 1995, whose year is shown in Settings", async () => {
    await renderFreeApp("/", { streaks: buildStreaks("1995-05-20T12:00:00.000Z") });
    expect(screen.getByTestId("counter-days")).toHaveTextContent("11,323");
    expect(screen.getByTestId("money-saved")).toHaveTextContent("$226,460.00");

    await pressTabs("Settings");
    expect(getButton("Change start, May 20, 1995")).toBeOnTheScreen();
  });

  test("stops in the background and catches up in the foreground", async () => {
    const { clock } = await renderFreeApp();
    await setAppState("background");
    const getNow = jest.spyOn(clock, "getNow");
    await advanceTime(5000);
    expect(getNow).not.toHaveBeenCalled();
    expect(screen.getByTestId("counter-seconds")).toHaveTextContent("00");

    await setAppState("active");
    expect(screen.getByTestId("counter-seconds")).toHaveTextContent("05");
  });
});

describe("today's check-in status", () => {
  const checkIns = [buildCheckIn("2026-05-20")];

  test("rolls over at midnight", async () => {
    await renderFreeApp("/", { checkIns }, { now: "2026-05-20T23:59:59Z" });
    expect(getButton("Edit today’s check-in")).toBeOnTheScreen();

    await advanceTime(1000);
    expect(getButton("Check in")).toBeOnTheScreen();
  });

  test("rolls over on foreground at 07:00 after a check-in at 23:50", async () => {
    await renderFreeApp("/", { checkIns }, { now: "2026-05-20T23:50Z" });
    await resumeApp("2026-05-21T07:00Z");

    expect(getButton("Check in")).toBeOnTheScreen();
    expect(getButton("Wednesday, May 20, Okay")).toBeOnTheScreen();
  });

  test("follows a time zone change, which leaves the counter as it was", async () => {
    const { regionalSettings } = await renderFreeApp("/", { checkIns });
    regionalSettings.timeZone = "Pacific/Auckland";
    await resumeApp();

    expect(getButton("Thursday, May 21, no check-in")).toBeOnTheScreen();
    expect(getButton("Check in")).toBeOnTheScreen();
    expect(screen.getByRole("timer")).toHaveAccessibleName("10 days and 0 hours alcohol-free");
  });
});

test("a day of the week strip creates a check-in for that date", async () => {
  const { storage } = await renderFreeApp();
  await pressButtons("Sunday, May 17, no check-in");
  await saveCheckIn("Good");

  expect(getButton("Sunday, May 17, Good")).toBeOnTheScreen();
  expect(readStoredCollection(storage, "checkIns")).toMatchObject([{ date: "2026-05-17" }]);
});

describe("the support card", () => {
  test("is absent for an urge of 8", async () => {
    await renderFreeApp("/", { checkIns: [buildCheckIn("2026-05-20", { urge: 8 })] });
    expect(queryButton("Get support")).not.toBeOnTheScreen();
  });

  test("links to Support for an urge of 10", async () => {
    await renderFreeApp("/", { checkIns: [buildCheckIn("2026-05-20", { urge: 10 })] });
    await pressButtons("Get support");
    expect(screen).toHavePathname("/support");
  });
});
