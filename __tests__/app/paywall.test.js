import { act, screen } from "expo-router/testing-library";
import { Linking } from "react-native";
import { buildEntitlement } from "../../test/builders";
import { readStoredCollection, renderFreeApp, renderPremiumApp } from "../../test/renderApp";
import { getButton, pressButtons, pressControl } from "../../test/userActions";

const BUY_YEARLY = "Subscribe for $29.99 a year";

/** Holds calls of `billing[methodName]`. Returns a function that lets them complete. */
function deferRequests(billing, methodName) {
  const sendRequest = billing[methodName];
  let resolveRequests;
  const pendingPromise = new Promise((resolve) => {
    resolveRequests = resolve;
  });
  billing[methodName] = (...args) => pendingPromise.then(() => sendRequest(...args));
  return () => act(async () => resolveRequests());
}

test("shows both plans at store prices, and what the stores require", async () => {
  await renderFreeApp("/paywall");

  expect(screen.getByRole("radio", { name: "Yearly, $29.99 a year" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Monthly, $4.99 a month" })).not.toBeChecked();
  expect(screen.getByText(/Renews automatically.*works without it/)).toBeOnTheScreen();
  for (const name of ["Close", "Restore purchases", "Manage subscription", "Terms", "Privacy"]) {
    expect(getButton(name)).toBeEnabled();
  }
});

test("Buy is disabled while prices load", async () => {
  const { billing } = await renderFreeApp("/motivation");
  const completeRequests = deferRequests(billing, "getProducts");
  await pressButtons("See Premium");
  expect(getButton("Loading prices")).toBeDisabled();

  await completeRequests();
  expect(getButton(BUY_YEARLY)).toBeEnabled();
});

test("unavailable prices can be retried", async () => {
  const { billing } = await renderFreeApp("/paywall", {}, { billingMode: "unavailable" });
  expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t get the prices/);

  billing.setMode("success");
  await pressButtons("Try again");
  expect(getButton(BUY_YEARLY)).toBeEnabled();
});

test("Buy and Restore are disabled during a purchase", async () => {
  const { billing } = await renderFreeApp("/paywall");
  deferRequests(billing, "purchase");
  await pressButtons(BUY_YEARLY);

  expect(getButton("Waiting for the store")).toBeDisabled();
  expect(getButton("Restore purchases")).toBeDisabled();
});

test("a purchase caches the entitlement of the selected plan", async () => {
  const { storage } = await renderFreeApp("/paywall");
  await pressControl("radio", /^Monthly/);
  await pressButtons("Subscribe for $4.99 a month");
  expect(readStoredCollection(storage, "entitlement")).toMatchObject({
    premium: true,
    productId: "morrow_premium_monthly",
  });
});

test.each([
  ["/motivation", "Next quote"],
  ["/urge", "Skip breathing"],
  ["/settings/export", "Export backup"],
])("a purchase returns to %s, unlocked", async (path, premiumButtonName) => {
  await renderFreeApp(path);
  await pressButtons("See Premium", BUY_YEARLY);

  expect(screen).toHavePathname(path);
  expect(getButton(premiumButtonName)).toBeOnTheScreen();
});

test("a purchase that completes after Close unlocks premium and closes no other screen", async () => {
  const { billing } = await renderFreeApp("/settings");
  const completeRequests = deferRequests(billing, "purchase");
  await pressButtons("Export", "See Premium", BUY_YEARLY, "Close");
  await completeRequests();
  expect(getButton("Export backup")).toBeOnTheScreen();
});

test.each([
  ["unavailable", "Store unavailable, try again later"],
  ["refused", /store couldn’t complete that/],
  ["pending", /waiting for approval/],
])("a purchase that is %s shows a message and grants nothing", async (mode, expectedMessage) => {
  const { billing, storage } = await renderFreeApp("/paywall");
  billing.setMode(mode);
  await pressButtons(BUY_YEARLY);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(screen).toHavePathname("/paywall");
  expect(readStoredCollection(storage, "entitlement")).toBeUndefined();
});

test("a cancelled purchase does nothing", async () => {
  await renderFreeApp("/paywall", {}, { billingMode: "cancelled" });
  await pressButtons(BUY_YEARLY);

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  expect(getButton(BUY_YEARLY)).toBeEnabled();
});

test("the approval of a pending purchase replaces the waiting message", async () => {
  const { billing } = await renderFreeApp("/paywall", {}, { billingMode: "pending" });
  await pressButtons(BUY_YEARLY);
  await act(async () => billing.setEntitlement(buildEntitlement()));

  expect(screen.getByText("You have Premium")).toBeOnTheScreen();
  expect(screen.queryByText(/waiting for approval/)).not.toBeOnTheScreen();
});

test("Restore says when there is nothing to restore", async () => {
  await renderFreeApp("/paywall");
  await pressButtons("Restore purchases");
  expect(screen.getByRole("alert")).toHaveTextContent(/no active subscription/);
});

test("Restore returns to the origin, unlocked", async () => {
  const options = { storeEntitlement: buildEntitlement(), billingMode: "unavailable" };
  const { billing } = await renderFreeApp("/motivation", {}, options);
  billing.setMode("success");
  await pressButtons("See Premium", "Restore purchases");
  expect(getButton("Next quote")).toBeOnTheScreen();
});

test("a premium user has no Buy button, and can manage the subscription", async () => {
  const { billing } = await renderPremiumApp("/paywall");
  expect(screen.queryByTestId("paywall-buy")).not.toBeOnTheScreen();

  await pressButtons("Manage subscription");
  expect(Linking.openURL).toHaveBeenCalledWith(billing.managementUrl);
});
