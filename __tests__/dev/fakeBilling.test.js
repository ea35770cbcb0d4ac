import { PRODUCT_IDS } from "../../constants/billing";
import { createFakeBilling } from "../../dev/fakeBilling";
import { BillingError } from "../../utils/billingError";

const NOW = "2026-03-10T12:00:00.000Z";
const FREE = { premium: false, productId: null, expiresAt: null, checkedAt: NOW };
const PREMIUM = {
  premium: true,
  productId: PRODUCT_IDS.monthly,
  expiresAt: "2026-04-10T12:00:00.000Z",
  checkedAt: NOW,
};

function createBilling({ mode = "success", ...options } = {}) {
  const clock = { getNow: () => Date.now() };
  const billing = createFakeBilling({ clock, delayMs: 0, ...options });
  billing.setMode(mode);
  return billing;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

test("returns the fixed prices without a timer when delayMs is 0", async () => {
  await expect(createBilling().getProducts()).resolves.toEqual([
    { productId: PRODUCT_IDS.monthly, priceString: "$4.99" },
    { productId: PRODUCT_IDS.yearly, priceString: "$29.99" },
  ]);
});

test("responds after delayMs", async () => {
  const handleProducts = jest.fn();
  createBilling({ delayMs: 400 }).getProducts().then(handleProducts);

  await jest.advanceTimersByTimeAsync(399);
  expect(handleProducts).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleProducts).toHaveBeenCalled();
});

describe("success mode", () => {
  test.each([
    [PRODUCT_IDS.monthly, "2026-04-10T12:00:00.000Z"],
    [PRODUCT_IDS.yearly, "2027-03-10T12:00:00.000Z"],
  ])("grants %s until %s", async (productId, expiresAt) => {
    const entitlement = await createBilling().purchase(productId);

    expect(entitlement).toEqual({ ...PREMIUM, productId, expiresAt });
  });

  test("refuses an unknown productId", async () => {
    await expect(createBilling().purchase("other")).rejects.toEqual(new BillingError("refused"));
  });

  test("restores a previous purchase", async () => {
    const billing = createBilling();
    await billing.purchase(PRODUCT_IDS.monthly);

    await expect(billing.restore()).resolves.toEqual(PREMIUM);
  });

  test("reports a purchase as not premium at expiresAt", async () => {
    const billing = createBilling();
    const { expiresAt } = await billing.purchase(PRODUCT_IDS.monthly);
    jest.setSystemTime(new Date(expiresAt));

    await expect(billing.getEntitlement()).resolves.toEqual({ ...FREE, checkedAt: expiresAt });
  });
});

describe("other modes", () => {
  test.each([
    ["unavailable", "getProducts"],
    ["unavailable", "purchase"],
    ["unavailable", "restore"],
    ["unavailable", "getEntitlement"],
    ["cancelled", "purchase"],
    ["cancelled", "restore"],
    ["refused", "purchase"],
    ["refused", "restore"],
  ])("%s rejects %s", async (mode, methodName) => {
    const request = createBilling({ mode })[methodName](PRODUCT_IDS.monthly);

    await expect(request).rejects.toEqual(new BillingError(mode));
  });

  test.each(["cancelled", "refused", "pending"])("%s resolves getEntitlement", async (mode) => {
    await expect(createBilling({ mode }).getEntitlement()).resolves.toEqual(FREE);
  });

  test("pending resolves a purchase to the unchanged entitlement", async () => {
    const billing = createBilling({ mode: "pending" });

    await expect(billing.purchase(PRODUCT_IDS.monthly)).resolves.toEqual(FREE);
  });

  test("getMode returns the selected mode", () => {
    expect(createBilling({ mode: "refused" }).getMode()).toBe("refused");
  });

  test("setMode throws for an unknown mode", () => {
    expect(() => createBilling().setMode("offline")).toThrow(RangeError);
  });
});

describe("loadInitialEntitlement", () => {
  test("is called once for concurrent requests", async () => {
    const loadInitialEntitlement = jest.fn().mockResolvedValue(PREMIUM);
    const billing = createBilling({ loadInitialEntitlement });

    const entitlements = await Promise.all([billing.getEntitlement(), billing.restore()]);

    expect(entitlements).toEqual([PREMIUM, PREMIUM]);
    expect(loadInitialEntitlement).toHaveBeenCalledTimes(1);
  });

  test("results in a free entitlement when it rejects", async () => {
    const loadInitialEntitlement = jest.fn().mockRejectedValue(new Error("Read failed"));

    await expect(createBilling({ loadInitialEntitlement }).getEntitlement()).resolves.toEqual(FREE);
  });
});

describe("setEntitlement", () => {
  test("overrides the initial entitlement", async () => {
    const billing = createBilling({ loadInitialEntitlement: async () => PREMIUM });

    billing.setEntitlement(null);

    await expect(billing.getEntitlement()).resolves.toEqual(FREE);
  });

  test("notifies a listener until it unsubscribes", () => {
    const billing = createBilling();
    const listener = jest.fn();
    const unsubscribe = billing.subscribe(listener);

    billing.setEntitlement(PREMIUM);
    unsubscribe();
    billing.setEntitlement(null);

    expect(listener.mock.calls).toEqual([[]]);
  });
});
