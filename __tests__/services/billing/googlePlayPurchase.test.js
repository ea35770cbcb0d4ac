import { PRODUCT_IDS } from "../../../constants/billing";
import { expectBillingError, FREE, PREMIUM } from "../../../test/billing/fixtures";
import {
  buildPurchase,
  buildPurchasesResponse,
  buildResponse,
  PurchaseState,
  setUpGooglePlay,
} from "../../../test/billing/googlePlayMock";

const SUCCESS_EVENT = buildPurchasesResponse("OK", [buildPurchase()]);
const PENDING_PURCHASE = buildPurchase({ purchaseState: PurchaseState.PENDING });

describe("billing flow", () => {
  test("launches with the offerToken of the base plan", async () => {
    const { billing, nativeModule } = setUpGooglePlay();

    await billing.purchase(PRODUCT_IDS.monthly);

    expect(nativeModule.launchBillingFlow.mock.calls).toEqual([
      [PRODUCT_IDS.monthly, "base-plan-token"],
    ]);
  });

  test("acknowledges a successful purchase", async () => {
    const { billing, nativeModule } = setUpGooglePlay();

    await billing.purchase(PRODUCT_IDS.monthly);

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([["purchase-token"]]);
  });

  test("receives an outcome emitted before launchBillingFlow resolves", async () => {
    const { billing, nativeModule } = setUpGooglePlay();
    nativeModule.launchBillingFlow.mockImplementation(async () => {
      nativeModule.emit("onPurchasesUpdated", SUCCESS_EVENT);
      return buildResponse("OK");
    });

    await expect(billing.purchase(PRODUCT_IDS.monthly)).resolves.toEqual(PREMIUM);
  });

  test("resolves to free while pending", async () => {
    const flowEvents = [buildPurchasesResponse("OK", [PENDING_PURCHASE])];
    const { billing } = setUpGooglePlay({ flowEvents });

    await expect(billing.purchase(PRODUCT_IDS.monthly)).resolves.toEqual(FREE);
  });

  test("does not launch while another purchase is pending", async () => {
    const { billing, nativeModule } = setUpGooglePlay({ purchases: [PENDING_PURCHASE] });

    await expect(billing.purchase(PRODUCT_IDS.yearly)).resolves.toEqual(FREE);
    expect(nativeModule.launchBillingFlow).not.toHaveBeenCalled();
  });

  test.each([
    ["suspended", { isSuspended: true }],
    ["in an unspecified state", { purchaseState: PurchaseState.UNSPECIFIED_STATE }],
  ])("refuses a purchase that is %s", async (_, overrides) => {
    const flowEvents = [buildPurchasesResponse("OK", [buildPurchase(overrides)])];
    const { billing } = setUpGooglePlay({ flowEvents });

    await expectBillingError(billing.purchase(PRODUCT_IDS.monthly), "refused");
  });

  test("refuses a product that the store does not list", async () => {
    const { billing } = setUpGooglePlay({ products: [] });

    await expectBillingError(billing.purchase(PRODUCT_IDS.monthly), "refused");
  });

  test("rejects without an event when the launch fails", async () => {
    const { billing, nativeModule } = setUpGooglePlay();
    nativeModule.launchBillingFlow.mockResolvedValue(buildResponse("SERVICE_DISCONNECTED"));

    await expectBillingError(billing.purchase(PRODUCT_IDS.monthly), "unavailable");
  });

  test.each([
    ["USER_CANCELED", "cancelled"],
    ["NETWORK_ERROR", "unavailable"],
    ["SERVICE_TIMEOUT", "unavailable"],
    ["SERVICE_DISCONNECTED", "unavailable"],
    ["SERVICE_UNAVAILABLE", "unavailable"],
    ["BILLING_UNAVAILABLE", "unavailable"],
    ["ERROR", "unavailable"],
    ["FEATURE_NOT_SUPPORTED", "refused"],
    ["ITEM_UNAVAILABLE", "refused"],
    ["ITEM_NOT_OWNED", "refused"],
    ["DEVELOPER_ERROR", "refused"],
  ])("maps %s to %s", async (codeName, expectedCode) => {
    const { billing } = setUpGooglePlay({ flowEvents: [buildPurchasesResponse(codeName)] });

    await expectBillingError(billing.purchase(PRODUCT_IDS.monthly), expectedCode);
  });
});

describe.each(["ITEM_ALREADY_OWNED", "OK"])("%s without purchases", (codeName) => {
  function purchaseWithRefreshResult(refreshedPurchases) {
    const { billing, nativeModule } = setUpGooglePlay({
      flowEvents: [buildPurchasesResponse(codeName)],
    });
    nativeModule.queryPurchases
      .mockResolvedValueOnce(buildPurchasesResponse("OK"))
      .mockResolvedValueOnce(buildPurchasesResponse("OK", refreshedPurchases));
    return billing.purchase(PRODUCT_IDS.monthly);
  }

  test("grants premium when the refresh returns an active purchase", async () => {
    await expect(purchaseWithRefreshResult([buildPurchase()])).resolves.toEqual(PREMIUM);
  });

  test("resolves to free when the refresh returns a pending purchase", async () => {
    await expect(purchaseWithRefreshResult([PENDING_PURCHASE])).resolves.toEqual(FREE);
  });

  test("is refused when the refresh returns no purchase", async () => {
    await expectBillingError(purchaseWithRefreshResult([]), "refused");
  });
});

describe("subscribe", () => {
  test("notifies a listener of purchase updates until it unsubscribes", () => {
    const { billing, nativeModule } = setUpGooglePlay();
    const listener = jest.fn();
    const unsubscribe = billing.subscribe(listener);

    nativeModule.emit("onPurchasesUpdated", SUCCESS_EVENT);
    unsubscribe();
    nativeModule.emit("onPurchasesUpdated", SUCCESS_EVENT);

    expect(listener.mock.calls).toEqual([[]]);
  });

  test("ignores an error event outside a billing flow", () => {
    const { billing, nativeModule } = setUpGooglePlay();
    const listener = jest.fn();
    billing.subscribe(listener);

    nativeModule.emit("onPurchasesUpdated", buildPurchasesResponse("ERROR"));

    expect(listener).not.toHaveBeenCalled();
  });

  test("ignores the outcome of a billing flow", async () => {
    const { billing } = setUpGooglePlay();
    const listener = jest.fn();
    billing.subscribe(listener);

    await billing.purchase(PRODUCT_IDS.monthly);

    expect(listener).not.toHaveBeenCalled();
  });

  test("receives another product's update instead of the active billing flow", async () => {
    const otherEvent = buildPurchasesResponse("OK", [buildPurchase({ productIds: ["other"] })]);
    const { billing } = setUpGooglePlay({ flowEvents: [otherEvent, SUCCESS_EVENT] });
    const listener = jest.fn();
    billing.subscribe(listener);

    await expect(billing.purchase(PRODUCT_IDS.monthly)).resolves.toEqual(PREMIUM);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
