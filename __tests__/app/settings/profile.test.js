import { screen } from "expo-router/testing-library";
import { StatusBar } from "expo-status-bar";
import { palettes } from "../../../design";
import {
  buildEntitlement,
  buildProfile,
  buildStreaks,
  getTimestampDaysAgo,
} from "../../../test/builders";
import {
  advanceTime,
  readStoredCollection,
  renderFreeApp,
  renderPremiumApp,
} from "../../../test/renderApp";
import {
  fillField,
  getButton,
  pickInstant,
  pressButtons,
  pressControl,
  pressTabs,
  queryButton,
} from "../../../test/userActions";

describe("Change start, after a start 31 days ago and a slip 3 days ago", () => {
  const streaks = buildStreaks(getTimestampDaysAgo(31), getTimestampDaysAgo(3));

  test("previews the totals for a start of now before it saves them", async () => {
    const { storage } = await renderFreeApp("/settings/start", { streaks });
    await pressButtons("Use right now");
    expect(screen.root).toHaveTextContent(
      /\D0days, this streak28total days28longest streak\$560\.00saved/,
    );
    expect(readStoredCollection(storage, "streaks")).toEqual(streaks);

    await pressButtons("Save start");
    expect(screen.getByTestId("counter-days")).toHaveTextContent("0");
    await pressTabs("Stats");
    expect(screen.getByTestId("longest-streak")).toHaveTextContent("28");
    expect(screen.getByTestId("total-days")).toHaveTextContent("28");
    expect(screen.getByTestId("total-money-saved")).toHaveTextContent("$560.00");
  });

  test("rejects a start before the end of the previous streak", async () => {
    await renderFreeApp("/settings/start", { streaks });
    await pickInstant(/^Time,/, "2026-05-17T11:59Z");

    expect(screen.getByRole("alert")).toHaveTextContent(/too early/);
    expect(getButton("Save start")).toBeDisabled();
  });
});

test("a new baseline recalculates and relabels the figures, as its note says", async () => {
  await renderFreeApp("/settings/baseline", { streaks: buildStreaks(getTimestampDaysAgo(2)) });
  expect(screen.getByText(/Every figure is recalculated.*without converting/)).toBeOnTheScreen();

  await pressButtons("Currency, USD");
  await fillField("Search currencies", "JPY");
  await pressControl("radio", /^JPY/);
  await fillField("Cost per drink", "500");
  await pressButtons("Save");
  expect(screen.getByTestId("money-saved")).toHaveTextContent("¥4,000");
});

test("reasons are limited to five", async () => {
  const reasons = ["Sleep", "Money", "Family", "Health"];
  const { storage } = await renderFreeApp("/settings/reasons", {
    profile: buildProfile({ reasons }),
  });
  await pressButtons("Add another reason");
  await fillField("Reason 5", "Running");
  expect(queryButton("Add another reason")).not.toBeOnTheScreen();

  await pressButtons("Save");
  expect(readStoredCollection(storage, "profile").reasons).toEqual([...reasons, "Running"]);
});

describe("the theme", () => {
  function getTitle() {
    return screen.getByRole("heading", { name: "Theme" });
  }

  test("applies to the screen and the status bar, and persists", async () => {
    const { storage } = await renderPremiumApp("/settings/theme");
    await pressControl("radio", "Forest");

    expect(getTitle()).toHaveStyle({ color: palettes.forest.text });
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe("light");
    expect(readStoredCollection(storage, "profile").theme).toBe("forest");
  });

  test("displays as warm after expiry, and the stored choice returns with premium", async () => {
    await renderPremiumApp("/settings/theme", {
      profile: buildProfile({ theme: "dusk" }),
      entitlement: buildEntitlement({ expiresAt: "2026-05-20T12:00:01.000Z" }),
    });
    await advanceTime(1000);
    expect(getTitle()).toHaveStyle({ color: palettes.warm.text });

    await pressButtons("See Premium", /^Subscribe/);
    expect(getTitle()).toHaveStyle({ color: palettes.dusk.text });
  });

  test.each([
    ["warm", "light"],
    ["dusk", "dark"],
  ])('"system" is %s in %s mode', async (paletteName, colorScheme) => {
    const profile = buildProfile({ theme: "system" });
    await renderPremiumApp("/settings/theme", { profile }, { colorScheme });
    expect(getTitle()).toHaveStyle({ color: palettes[paletteName].text });
  });

  test("is passed to the date picker", async () => {
    await renderPremiumApp("/settings/start", { profile: buildProfile({ theme: "dusk" }) });
    await pressButtons(/^Date,/);
    expect(screen.getByTestId("date-picker")).toHaveProp("theme", {
      colors: palettes.dusk,
      isDark: true,
    });
  });
});
