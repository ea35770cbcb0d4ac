import { PRODUCT_IDS } from "../../../constants/billing";
import { expectBillingError, FREE, PREMIUM } from "../../../test/billing/fixtures";
import {
  buildPurchase,
  buildPurchasesResponse,
  buildResponse,
  PurchaseState,
  setUpGooglePlay,
} from "../../../test/billing/googlePlayMock";

describe("getEntitlement", () => {
  function getEntitlementFor(...overridesList) {
    const purchases = overridesList.map(buildPurchase);
    return setUpGooglePlay({ purchases }).billing.getEntitlement();
  }

  test("grants a purchase listed after its period ended (grace period or renewal)", async () => {
    const entitlement = await getEntitlementFor({ purchaseTime: Date.parse("2026-02-08") });

    expect(entitlement).toEqual({ ...PREMIUM, expiresAt: "2026-04-08T00:00:00.000Z" });
  });

  test("revokes a purchase that is no longer listed (refunded or expired)", async () => {
    const { billing, nativeModule } = setUpGooglePlay({ purchases: [buildPurchase()] });
    await expect(billing.getEntitlement()).resolves.toEqual(PREMIUM);

    nativeModule.queryPurchases.mockResolvedValue(buildPurchasesResponse("OK"));

    await expect(billing.getEntitlement()).resolves.toEqual(FREE);
  });

  test("selects the purchase whose period ends last", async () => {
    const entitlement = await getEntitlementFor({}, { productIds: [PRODUCT_IDS.yearly] });

    expect(entitlement).toMatchObject({
      productId: PRODUCT_IDS.yearly,
      expiresAt: "2027-03-10T12:00:00.000Z",
    });
  });

  test.each([
    ["pending", { purchaseState: PurchaseState.PENDING }],
    ["suspended", { isSuspended: true }],
    ["for another product", { productIds: ["other"] }],
  ])("resolves to free when the purchase is %s", async (_, overrides) => {
    await expect(getEntitlementFor(overrides)).resolves.toEqual(FREE);
  });

  test("is unavailable when the query fails with an empty list", async () => {
    const { billing, nativeModule } = setUpGooglePlay();
    nativeModule.queryPurchases.mockResolvedValue(buildPurchasesResponse("SERVICE_UNAVAILABLE"));

    await expectBillingError(billing.getEntitlement(), "unavailable");
  });
});

describe("acknowledgement", () => {
  const purchases = [buildPurchase({ isAcknowledged: false })];

  test("a refresh acknowledges an unacknowledged purchase", async () => {
    const { billing, nativeModule } = setUpGooglePlay({ purchases });

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([["purchase-token"]]);
  });

  test("premium is granted when acknowledgePurchase fails", async () => {
    const { billing, nativeModule } = setUpGooglePlay({ purchases });
    nativeModule.acknowledgePurchase.mockRejectedValue(new Error("Native call failed"));

    await expect(billing.getEntitlement()).resolves.toEqual(PREMIUM);
  });

  test("the next refresh retries a failed acknowledgement", async () => {
    const { billing, nativeModule } = setUpGooglePlay({ purchases });
    nativeModule.acknowledgePurchase.mockResolvedValueOnce(buildResponse("NETWORK_ERROR"));

    await billing.getEntitlement();
    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  test.each([
    ["acknowledged", { isAcknowledged: true }],
    ["pending", { purchaseState: PurchaseState.PENDING }],
    ["for another product", { productIds: ["other"] }],
  ])("a refresh skips a purchase that is %s", async (_, overrides) => {
    const purchase = buildPurchase({ isAcknowledged: false, ...overrides });
    const { billing, nativeModule } = setUpGooglePlay({ purchases: [purchase] });

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });
});

describe("connection", () => {
  test("concurrent requests share one connection attempt", async () => {
    const { billing, nativeModule } = setUpGooglePlay();
    nativeModule.startConnection.mockImplementation(
      () => new Promise((resolve) => setTimeout(() => resolve(buildResponse("OK")))),
    );

    await Promise.all([billing.getProducts(), billing.getEntitlement()]);

    expect(nativeModule.startConnection).toHaveBeenCalledTimes(1);
  });

  test("the next request reconnects after a failed attempt", async () => {
    const { billing, nativeModule } = setUpGooglePlay();
    nativeModule.startConnection.mockResolvedValueOnce(buildResponse("DEVELOPER_ERROR"));
    await expectBillingError(billing.getEntitlement(), "unavailable");

    await expect(billing.getEntitlement()).resolves.toEqual(FREE);
  });
});
