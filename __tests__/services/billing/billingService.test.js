import { PRODUCT_IDS } from "../../../constants/billing";
import { buildCurrentEntitlement, setUpAppStore } from "../../../test/billing/appStoreMock";
import { expectBillingError, FREE, PREMIUM, PRODUCTS } from "../../../test/billing/fixtures";
import { buildPurchase, setUpGooglePlay } from "../../../test/billing/googlePlayMock";

describe.each([
  {
    storeName: "App Store",
    setUpStore: setUpAppStore,
    subscribedOptions: { currentEntitlements: [buildCurrentEntitlement()] },
    purchaseMethod: "purchaseProduct",
    queryMethod: "getCurrentEntitlements",
  },
  {
    storeName: "Google Play",
    setUpStore: setUpGooglePlay,
    subscribedOptions: { purchases: [buildPurchase()] },
    purchaseMethod: "launchBillingFlow",
    queryMethod: "queryPurchases",
  },
])("$storeName", ({ setUpStore, subscribedOptions, purchaseMethod, queryMethod }) => {
  describe("getProducts", () => {
    test("returns the store's prices, monthly first", async () => {
      const { billing } = setUpStore({ products: [...PRODUCTS].reverse() });

      await expect(billing.getProducts()).resolves.toEqual(PRODUCTS);
    });

    test("is unavailable when the store omits a product", async () => {
      const { billing } = setUpStore({ products: [PRODUCTS[0]] });

      await expectBillingError(billing.getProducts(), "unavailable");
    });
  });

  describe("purchase", () => {
    test("grants premium on success", async () => {
      const { billing } = setUpStore();

      await expect(billing.purchase(PRODUCT_IDS.monthly)).resolves.toEqual(PREMIUM);
    });

    test("returns an already owned subscription without a second purchase", async () => {
      const { billing, nativeModule } = setUpStore(subscribedOptions);

      await expect(billing.purchase(PRODUCT_IDS.yearly)).resolves.toEqual(PREMIUM);
      expect(nativeModule[purchaseMethod]).not.toHaveBeenCalled();
    });

    test("refuses an unknown productId", async () => {
      await expectBillingError(setUpStore().billing.purchase("other"), "refused");
    });

    test("starts one store purchase for concurrent calls", async () => {
      const { billing, nativeModule } = setUpStore();

      await Promise.all([
        billing.purchase(PRODUCT_IDS.monthly),
        billing.purchase(PRODUCT_IDS.monthly),
      ]);

      expect(nativeModule[purchaseMethod]).toHaveBeenCalledTimes(1);
    });

    test("succeeds on retry after a native exception", async () => {
      const { billing, nativeModule } = setUpStore();
      nativeModule[purchaseMethod].mockRejectedValueOnce(new Error("Native call failed"));
      await expectBillingError(billing.purchase(PRODUCT_IDS.monthly), "unavailable");

      await expect(billing.purchase(PRODUCT_IDS.monthly)).resolves.toEqual(PREMIUM);
    });
  });

  describe.each(["getEntitlement", "restore"])("%s", (methodName) => {
    test("grants an active subscription", async () => {
      await expect(setUpStore(subscribedOptions).billing[methodName]()).resolves.toEqual(PREMIUM);
    });

    test("resolves to free for an empty response while online", async () => {
      await expect(setUpStore().billing[methodName]()).resolves.toEqual(FREE);
    });

    test("reports a native exception as the cause of unavailable", async () => {
      const { billing, nativeModule } = setUpStore();
      const cause = new Error("Native call failed");
      nativeModule[queryMethod].mockRejectedValue(cause);

      await expect(billing[methodName]()).rejects.toMatchObject({ code: "unavailable", cause });
    });
  });

  test("an empty response that arrives after a purchase is unavailable", async () => {
    const { billing, nativeModule } = setUpStore();
    const emptyResponse = await nativeModule[queryMethod]();
    nativeModule[queryMethod].mockImplementationOnce(async () => {
      await billing.purchase(PRODUCT_IDS.monthly);
      return emptyResponse;
    });

    await expectBillingError(billing.getEntitlement(), "unavailable");
  });

  describe("offline", () => {
    test.each(["getProducts", "purchase", "restore"])("%s is unavailable", async (methodName) => {
      const { billing, connectivity } = setUpStore(subscribedOptions);
      connectivity.isOffline.mockResolvedValue(true);

      await expectBillingError(billing[methodName](PRODUCT_IDS.monthly), "unavailable");
    });

    test("getEntitlement grants a subscription from the store's cache", async () => {
      const { billing, connectivity } = setUpStore(subscribedOptions);
      connectivity.isOffline.mockResolvedValue(true);

      await expect(billing.getEntitlement()).resolves.toEqual(PREMIUM);
    });

    test.each([
      ["throughout", true, true],
      ["at the start of", true, false],
      ["at the end of", false, true],
    ])("an empty response is unavailable if offline %s the query", async (_, before, after) => {
      const { billing, connectivity } = setUpStore();
      connectivity.isOffline.mockResolvedValueOnce(before).mockResolvedValueOnce(after);

      await expectBillingError(billing.getEntitlement(), "unavailable");
    });
  });
});
