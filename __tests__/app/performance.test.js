import dayjs from "dayjs";
import { screen } from "expo-router/testing-library";
import { buildCheckIn, buildStreaks, getTimestampDaysAgo } from "../../test/builders";
import { advanceTime, renderFreeApp, renderPremiumApp } from "../../test/renderApp";
import { getTab, pressTabs } from "../../test/userActions";
import { listRecentDates } from "../../utils/dateKeys";

const TAB_NAMES = ["Milestones", "Stats", "Motivation", "Settings", "Home"];

function buildDailyCheckIns(dayCount) {
  return listRecentDates("2026-05-20", dayCount).map((date) => buildCheckIn(date));
}

function listHostElements(root = screen.root) {
  return root.findAll(({ type }) => typeof type === "string");
}

function describeElement({ type, props }) {
  return props.testID ?? type;
}

describe("with every tab mounted", () => {
  async function renderAllTabs() {
    const services = await renderPremiumApp("/", { checkIns: buildDailyCheckIns(7) });
    await pressTabs(...TAB_NAMES);
    await advanceTime(2000);
    return services;
  }

  test("one tick re-renders only the seconds and makes no storage call", async () => {
    const { storage } = await renderAllTabs();
    const storageSpies = ["getAllKeys", "getItem", "setItem", "removeItem"].map((methodName) =>
      jest.spyOn(storage, methodName),
    );
    const previousProps = new Map(listHostElements().map((element) => [element, element.props]));
    await advanceTime(1000);

    // A render gives an element a new props object, even when the values are equal.
    const renderedElements = listHostElements().filter(
      (element) => element.props !== previousProps.get(element),
    );
    expect(renderedElements.map(describeElement)).toEqual(["counter-seconds"]);
    for (const spy of storageSpies) expect(spy).not.toHaveBeenCalled();
  });

  test("ten tab switches mount nothing outside the selected tab's button", async () => {
    await renderAllTabs();
    const previousElements = new Set(listHostElements());
    await pressTabs(...TAB_NAMES, ...TAB_NAMES);

    const tabElements = listHostElements(getTab("Home"));
    const mountedElements = listHostElements().filter(
      (element) => !previousElements.has(element) && !tabElements.includes(element),
    );
    expect(mountedElements.map(describeElement)).toEqual([]);
    expect(listHostElements().length).toBe(previousElements.size);
  });
});

describe("with 3,650 check-ins", () => {
  const collections = {
    streaks: buildStreaks(getTimestampDaysAgo(3650)),
    checkIns: buildDailyCheckIns(3650),
  };

  test("the journal mounts at most two screenfuls of rows", async () => {
    await renderFreeApp("/stats", collections);
    await pressTabs("Journal");
    await advanceTime(1000);

    // The mocked viewport is 844 high and each row 100, so a screenful is 9 rows.
    const rowCount = screen.getAllByTestId(/^journal-entry-/).length;
    expect(rowCount).toBeGreaterThanOrEqual(7);
    expect(rowCount).toBeLessThanOrEqual(18);
  });

  test("the three Stats sections format far fewer dates than are stored", async () => {
    await renderPremiumApp("/", collections);
    const formatSpies = [
      jest.spyOn(Intl.DateTimeFormat.prototype, "format", "get"),
      jest.spyOn(Date.prototype, "toISOString"),
      jest.spyOn(Date.prototype, "toLocaleDateString"),
      jest.spyOn(dayjs.prototype, "format"),
    ];
    await pressTabs("Stats", "Trends", "Journal");
    const callCount = formatSpies.reduce((count, spy) => count + spy.mock.calls.length, 0);
    for (const spy of formatSpies) spy.mockRestore();

    expect(callCount).toBeGreaterThan(0);
    expect(callCount).toBeLessThan(365);
  });
});
