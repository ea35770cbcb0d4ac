import { screen } from "expo-router/testing-library";
import { pressAndroidBack, resumeApp } from "../../test/deviceEvents";
import { readStoredCollection, renderApp } from "../../test/renderApp";
import {
  fillField,
  getButton,
  pickInstant,
  pressButtons,
  pressControl,
  pressElement,
} from "../../test/userActions";

async function renderNoticeStep() {
  const services = await renderApp({ path: "/onboarding/baseline" });
  await fillField("Cost per drink", "5");
  await pressButtons("Continue", "Clearer mornings", "Continue");
  return services;
}

function acknowledgeNotice() {
  return pressControl("checkbox", "I understand that Morrow is not medical advice");
}

test("a start in the future is rejected", async () => {
  await renderApp({ path: "/onboarding/start" });
  await pickInstant(/^Time,/, "2026-05-20T12:01Z");

  expect(screen.getByRole("alert")).toHaveTextContent(/in the future/);
  expect(getButton("Continue")).toBeDisabled();
});

test("Back keeps the input of every step", async () => {
  await renderApp();
  await pressButtons("Let’s begin");
  await pickInstant("Date, Today", "2026-05-01T12:00Z");
  await pressButtons("Continue");
  await fillField("Cost per drink", "6.50");
  await pressButtons("Continue");
  await fillField("Reason 1", "My daughter");

  await pressButtons("Back");
  await pressAndroidBack();
  expect(getButton("Date, May 1, 2026")).toBeOnTheScreen();
  await pressButtons("Continue");
  expect(screen.getByLabelText("Cost per drink")).toHaveDisplayValue("6.50");
  await pressButtons("Continue");
  expect(screen.getByLabelText("Reason 1")).toHaveDisplayValue("My daughter");
});

describe("the baseline", () => {
  test.each(["", "1e3", "0x10", "-2", "4..5"])(
    "rejects the cost %j and keeps the other values",
    async (text) => {
      await renderApp({ path: "/onboarding/baseline" });
      await fillField("Drinks per day", "4");
      await fillField("Cost per drink", text);
      await pressButtons("Continue");

      expect(screen).toHavePathname("/onboarding/baseline");
      expect(screen.getByRole("alert")).toHaveTextContent(/^Enter a number from/);
      expect(screen.getByLabelText("Drinks per day")).toHaveDisplayValue("4");
      expect(screen.getByLabelText("Calories per drink")).toHaveDisplayValue("150");
    },
  );

  test.each([
    ["4,50", "en-US", "4.50"],
    ["1,200", "en-US", "1200.00"],
    ["1.200", "de-DE", "1200,00"],
  ])("shows the cost %j in %s as %s", async (text, locale, expectedText) => {
    await renderApp({ path: "/onboarding/baseline", locale });
    await fillField("Cost per drink", text);
    expect(screen.getByLabelText("Cost per drink")).toHaveDisplayValue(expectedText);
  });

  test("finds a currency by its country", async () => {
    await renderApp({ path: "/onboarding/baseline" });
    await pressButtons("Currency, USD");
    await fillField("Search currencies", "japan");
    await pressElement(screen.getByRole("radio"));
    expect(getButton("Currency, JPY")).toBeOnTheScreen();
  });
});

describe("the notice", () => {
  test("has the withdrawal warning and must be acknowledged", async () => {
    await renderNoticeStep();
    expect(screen.getByText("Stopping suddenly can be dangerous")).toBeOnTheScreen();
    expect(getButton("Start my counter")).toBeDisabled();

    await acknowledgeNotice();
    expect(getButton("Start my counter")).toBeEnabled();
  });

  test("saves the answers, with an untouched start as the moment of confirmation", async () => {
    const confirmedAt = "2026-05-20T12:07:30.000Z";
    const { storage } = await renderNoticeStep();
    await acknowledgeNotice();
    await resumeApp(confirmedAt);
    await pressButtons("Start my counter");

    expect(readStoredCollection(storage, "streaks")).toMatchObject([{ startAt: confirmedAt }]);
    expect(readStoredCollection(storage, "profile")).toMatchObject({
      costPerDrink: 5,
      reasons: ["Clearer mornings"],
      disclaimerAcceptedAt: confirmedAt,
    });
  });

  test("reports a failed write, and saves on retry", async () => {
    const { storage } = await renderNoticeStep();
    await acknowledgeNotice();
    storage.shouldFailWrite = () => true;
    await pressButtons("Start my counter");
    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t save/);

    storage.shouldFailWrite = () => false;
    await pressButtons("Start my counter");
    expect(screen.getByTestId("counter-days")).toHaveTextContent("0");
  });
});
