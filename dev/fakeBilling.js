import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

import { PRODUCT_IDS } from "../constants/billing";
import { BillingError } from "../utils/billingError";
import { isPremiumActive } from "../utils/entitlement";
import { formatTimestamp } from "../utils/records";

dayjs.extend(utc);

export const BILLING_MODES = ["success", "unavailable", "cancelled", "refused", "pending"];

const PRODUCTS = [
  { productId: PRODUCT_IDS.monthly, priceString: "$4.99", periodUnit: "month" },
  { productId: PRODUCT_IDS.yearly, priceString: "$29.99", periodUnit: "year" },
];

/**
 * Creates an in-memory BillingService whose outcome is selected with `setMode`.
 * Each request takes `delayMs`; 0 starts no timer. The first request calls
 * `loadInitialEntitlement`, unless `setEntitlement` was called before it.
 */
export function createFakeBilling({
  clock,
  delayMs = 400,
  loadInitialEntitlement = async () => null,
}) {
  const listeners = new Set();
  let mode = "success";
  let entitlementPromise = null;

  async function simulateRequest(failingModes) {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (failingModes.includes(mode)) throw new BillingError(mode);
  }

  async function loadInitialEntitlementOrNull() {
    try {
      return await loadInitialEntitlement();
    } catch {
      // An unreadable entitlement cache means free, as it does in the app.
      return null;
    }
  }

  async function readEntitlement() {
    entitlementPromise ??= loadInitialEntitlementOrNull();
    const {
      premium = false,
      productId = null,
      expiresAt = null,
    } = (await entitlementPromise) ?? {};
    const now = clock.getNow();
    const checkedAt = formatTimestamp(now);
    const isActive = isPremiumActive({ premium, expiresAt }, now);
    return isActive
      ? { premium: true, productId, expiresAt, checkedAt }
      : { premium: false, productId: null, expiresAt: null, checkedAt };
  }

  return {
    managementUrl: "https://apps.apple.com/account/subscriptions",

    async getProducts() {
      await simulateRequest(["unavailable"]);
      return PRODUCTS.map(({ productId, priceString }) => ({ productId, priceString }));
    },

    async purchase(productId) {
      await simulateRequest(["unavailable", "cancelled", "refused"]);
      const product = PRODUCTS.find((candidate) => candidate.productId === productId);
      if (!product) throw new BillingError("refused");
      if (mode === "success") {
        const expiresAt = dayjs.utc(clock.getNow()).add(1, product.periodUnit).toISOString();
        entitlementPromise = Promise.resolve({ premium: true, productId, expiresAt });
      }
      return readEntitlement();
    },

    async restore() {
      await simulateRequest(["unavailable", "cancelled", "refused"]);
      return readEntitlement();
    },

    async getEntitlement() {
      await simulateRequest(["unavailable"]);
      return readEntitlement();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    getMode() {
      return mode;
    },

    setMode(nextMode) {
      if (!BILLING_MODES.includes(nextMode)) {
        throw new RangeError(`mode must be one of ${BILLING_MODES.join(", ")}; got "${nextMode}"`);
      }
      mode = nextMode;
    },

    setEntitlement(entitlement) {
      entitlementPromise = Promise.resolve(entitlement);
      listeners.forEach((listener) => listener());
    },
  };
}
