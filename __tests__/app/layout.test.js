import { screen } from "expo-router/testing-library";
import quotes from "../../assets/content/quotes.json";
import { buildEntitlement } from "../../test/builders";
import { resumeApp } from "../../test/deviceEvents";
import {
  advanceTime,
  readStoredCollection,
  renderApp,
  renderFreeApp,
  renderPremiumApp,
} from "../../test/renderApp";
import { getButton, pressButtons, pressTabs } from "../../test/userActions";

describe("a deep link", () => {
  test.each(["/stats", "/check-in?date=2026-05-19", "/restart", "/onboarding/notice"])(
    "to %s before onboarding opens the welcome screen",
    async (path) => {
      const { storage } = await renderApp({ path });
      expect(getButton("Let’s begin")).toBeOnTheScreen();
      expect(storage.values.size).toBe(0);
    },
  );

  test("to onboarding after onboarding opens Home", async () => {
    await renderFreeApp("/onboarding/start");
    expect(screen.getByTestId("counter-days")).toHaveTextContent("10");
  });

  test("to an unknown path shows the not-found screen, which leads to Home", async () => {
    await renderFreeApp("/unknown");
    expect(screen.getByText("There’s nothing here")).toBeOnTheScreen();

    await pressButtons("Back to Morrow");
    expect(screen.getByTestId("counter-days")).toHaveTextContent("10");
  });
});

test("a render error shows the error screen, whose retry reopens the app", async () => {
  const renderError = new Error("Injected render failure");
  const { DatePicker } = await renderFreeApp("/settings");
  DatePicker.mockImplementation(() => {
    throw renderError;
  });
  const logError = jest.spyOn(console, "error").mockImplementationOnce(() => {});
  await pressButtons(/^Change start/, /^Date,/);
  expect(logError.mock.calls[0]).toContain(renderError);
  expect(screen.getByText("Morrow stumbled")).toBeOnTheScreen();

  await pressButtons("Try again");
  await pressTabs("Home");
  expect(screen.getByTestId("counter-days")).toHaveTextContent("10");
});

describe("the entitlement", () => {
  const EXPIRING_ENTITLEMENT = buildEntitlement({ expiresAt: "2026-05-20T12:00:02.000Z" });

  test("is refreshed on launch", async () => {
    await renderFreeApp("/motivation", {}, { storeEntitlement: buildEntitlement() });
    expect(getButton("Next quote")).toBeOnTheScreen();
  });

  test("is refreshed on foreground", async () => {
    const { billing } = await renderPremiumApp("/motivation");
    const revokedEntitlement = buildEntitlement({ premium: false, productId: null });
    jest.spyOn(billing, "getEntitlement").mockResolvedValue(revokedEntitlement);
    await resumeApp();
    expect(getButton("See Premium")).toBeOnTheScreen();
  });

  test("is refreshed at expiry, so that a renewal keeps premium", async () => {
    const { billing } = await renderPremiumApp("/motivation", {
      entitlement: EXPIRING_ENTITLEMENT,
    });
    const renewedEntitlement = buildEntitlement({ expiresAt: "2027-05-20T12:00:02.000Z" });
    jest.spyOn(billing, "getEntitlement").mockResolvedValue(renewedEntitlement);
    await advanceTime(2000);
    expect(getButton("Next quote")).toBeOnTheScreen();
  });

  test("stays cached when a refresh fails", async () => {
    const options = { storeEntitlement: null, billingMode: "unavailable" };
    const { storage } = await renderPremiumApp("/motivation", {}, options);
    await resumeApp("2026-05-21T12:00Z");

    expect(getButton("Next quote")).toBeOnTheScreen();
    expect(readStoredCollection(storage, "entitlement")).toEqual(buildEntitlement());
  });

  test("locks an open screen at expiry, even offline, and keeps the data", async () => {
    const quoteFavourites = [{ quoteId: quotes[0].id }];
    const collections = { entitlement: EXPIRING_ENTITLEMENT, quoteFavourites };
    const { storage } = await renderPremiumApp("/motivation", collections, {
      billingMode: "unavailable",
    });
    await advanceTime(1000);
    expect(getButton("Next quote")).toBeOnTheScreen();

    await advanceTime(1000);
    expect(getButton("See Premium")).toBeOnTheScreen();
    expect(readStoredCollection(storage, "quoteFavourites")).toEqual(quoteFavourites);
  });
});
