import { PRODUCT_IDS } from "../../../constants/billing";
import {
  buildCurrentEntitlement,
  buildStoreKitError,
  buildTransaction,
  setUpAppStore,
} from "../../../test/billing/appStoreMock";
import { expectBillingError, FREE, NOW, PREMIUM } from "../../../test/billing/fixtures";

const PAST_TIME = Date.parse("2026-03-08T12:00:00.000Z");
const GRACE_PERIOD_END = "2026-03-24T12:00:00.000Z";

describe("purchase", () => {
  test("passes productId to StoreKit", async () => {
    const { billing, nativeModule } = setUpAppStore();

    await billing.purchase(PRODUCT_IDS.yearly);

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(PRODUCT_IDS.yearly);
  });

  test("finishes a verified transaction", async () => {
    const { billing, nativeModule } = setUpAppStore();

    await billing.purchase(PRODUCT_IDS.monthly);

    expect(nativeModule.finishTransaction.mock.calls).toEqual([[buildTransaction().transactionId]]);
  });

  test("resolves to free while pending", async () => {
    const { billing } = setUpAppStore({ purchaseResult: { status: "pending" } });

    await expect(billing.purchase(PRODUCT_IDS.monthly)).resolves.toEqual(FREE);
  });

  test.each([
    ["userCancelled", "cancelled"],
    ["unknown", "refused"],
  ])("maps the status %s to %s", async (status, expectedCode) => {
    const { billing } = setUpAppStore({ purchaseResult: { status } });

    await expectBillingError(billing.purchase(PRODUCT_IDS.monthly), expectedCode);
  });

  test.each([
    ["unverified", { isVerified: false }],
    ["expired", { expirationDate: PAST_TIME }],
    ["refunded", { revocationDate: PAST_TIME }],
  ])("refuses a success whose transaction is %s", async (_, overrides) => {
    const purchaseResult = { status: "success", transaction: buildTransaction(overrides) };
    const { billing } = setUpAppStore({ purchaseResult });

    await expectBillingError(billing.purchase(PRODUCT_IDS.monthly), "refused");
  });

  test.each([
    ["userCancelled", "cancelled"],
    ["networkError", "unavailable"],
    ["systemError", "unavailable"],
    ["unknown", "unavailable"],
    ["purchaseError", "refused"],
    ["notAvailableInStorefront", "refused"],
    ["notEntitled", "refused"],
  ])("maps the error %s to %s", async (storeKitCode, expectedCode) => {
    const { billing, nativeModule } = setUpAppStore();
    nativeModule.purchaseProduct.mockRejectedValue(buildStoreKitError(storeKitCode));

    await expectBillingError(billing.purchase(PRODUCT_IDS.monthly), expectedCode);
  });
});

describe("getEntitlement", () => {
  const gracePeriodExpirationDate = Date.parse(GRACE_PERIOD_END);

  function getEntitlementFor(...overridesList) {
    const currentEntitlements = overridesList.map(buildCurrentEntitlement);
    return setUpAppStore({ currentEntitlements }).billing.getEntitlement();
  }

  test("grants premium until the end of the grace period", async () => {
    const renewalInfo = { isVerified: true, gracePeriodExpirationDate };

    const entitlement = await getEntitlementFor({ expirationDate: PAST_TIME, renewalInfo });

    expect(entitlement).toEqual({ ...PREMIUM, expiresAt: GRACE_PERIOD_END });
  });

  test("grants an unexpired transaction without renewalInfo", async () => {
    await expect(getEntitlementFor({ renewalInfo: undefined })).resolves.toEqual(PREMIUM);
  });

  test("selects the transaction that expires last", async () => {
    const yearly = { productId: PRODUCT_IDS.yearly, expirationDate: Date.parse("2027-01-01") };

    await expect(getEntitlementFor({}, yearly)).resolves.toMatchObject({
      productId: PRODUCT_IDS.yearly,
      expiresAt: "2027-01-01T00:00:00.000Z",
    });
  });

  test.each([
    ["expired", { expirationDate: Date.parse(NOW) }],
    ["refunded", { revocationDate: PAST_TIME }],
    ["upgraded", { isUpgraded: true }],
    ["for another product", { productId: "other" }],
  ])("resolves to free when the transaction is %s", async (_, overrides) => {
    await expect(getEntitlementFor(overrides)).resolves.toEqual(FREE);
  });

  test("is unavailable for an unverified transaction", async () => {
    await expectBillingError(getEntitlementFor({ isVerified: false }), "unavailable");
  });

  test.each([
    ["absent", undefined],
    ["unverified", { isVerified: false, gracePeriodExpirationDate }],
  ])("is unavailable after expirationDate when renewalInfo is %s", async (_, renewalInfo) => {
    const request = getEntitlementFor({ expirationDate: PAST_TIME, renewalInfo });

    await expectBillingError(request, "unavailable");
  });

  test("does not call syncTransactions, which prompts for sign-in", async () => {
    const { billing, nativeModule } = setUpAppStore();

    await billing.getEntitlement();

    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });
});

describe("unfinished transactions", () => {
  test("a refresh finishes only verified premium transactions", async () => {
    const { billing, nativeModule } = setUpAppStore({
      unfinishedTransactions: [
        buildTransaction({ transactionId: "renewal" }),
        buildTransaction({ transactionId: "expired", expirationDate: PAST_TIME }),
        buildTransaction({ transactionId: "unverified", isVerified: false }),
        buildTransaction({ transactionId: "other-product", productId: "other" }),
      ],
    });

    await billing.getEntitlement();

    expect(nativeModule.finishTransaction.mock.calls).toEqual([["renewal"], ["expired"]]);
  });

  test("a purchase grants premium when finishTransaction fails", async () => {
    const { billing, nativeModule } = setUpAppStore();
    nativeModule.finishTransaction.mockRejectedValue(new Error("Native call failed"));

    await expect(billing.purchase(PRODUCT_IDS.monthly)).resolves.toEqual(PREMIUM);
  });
});

describe("restore", () => {
  test("reads the entitlements after syncTransactions", async () => {
    const { billing, nativeModule } = setUpAppStore();
    nativeModule.syncTransactions.mockImplementation(async () => {
      nativeModule.getCurrentEntitlements.mockResolvedValue([buildCurrentEntitlement()]);
    });

    await expect(billing.restore()).resolves.toEqual(PREMIUM);
  });

  test.each([
    ["cancelled", false],
    ["unavailable", true],
  ])("maps userCancelled to %s when isOffline is %s", async (expectedCode, isOffline) => {
    const { billing, nativeModule, connectivity } = setUpAppStore();
    connectivity.isOffline.mockResolvedValue(isOffline);
    nativeModule.syncTransactions.mockRejectedValue(buildStoreKitError("userCancelled"));

    await expectBillingError(billing.restore(), expectedCode);
  });
});

test("subscribe notifies a listener of transaction updates until it unsubscribes", () => {
  const { billing, nativeModule } = setUpAppStore();
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);

  nativeModule.emit("onTransactionUpdated", {});
  unsubscribe();
  nativeModule.emit("onTransactionUpdated", {});

  expect(listener.mock.calls).toEqual([[]]);
});
