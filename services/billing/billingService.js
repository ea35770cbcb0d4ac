import { BillingError } from "../../utils/billingError";
import { formatTimestamp } from "../../utils/records";
import { isPremiumProductId, PREMIUM_PRODUCT_IDS } from "./products";
import { shareConcurrentCalls } from "./shareConcurrentCalls";

/**
 * Implements the BillingService rules that are common to both stores.
 *
 * `adapter.getSubscription` and `adapter.purchaseSubscription` resolve to an object whose
 * `status` is one of:
 * - "active": also has `productId` and `expirationTime` (epoch ms)
 * - "pending": a purchase awaits approval or payment
 * - "inactive": the store reports no active subscription
 * - "unknown": the store's response is insufficient to grant or to revoke
 */
export function createBillingService({ adapter, clock, connectivity }) {
  let grantCount = 0;

  async function assertOnline() {
    if (await connectivity.isOffline()) throw new BillingError("unavailable");
  }

  function issueEntitlement({ status, productId, expirationTime }) {
    const checkedAt = formatTimestamp(clock.getNow());
    if (status !== "active") return { premium: false, productId: null, expiresAt: null, checkedAt };
    grantCount += 1;
    const expiresAt = formatTimestamp(expirationTime);
    return { premium: true, productId, expiresAt, checkedAt };
  }

  async function getProducts() {
    await assertOnline();
    const products = await adapter.getProducts(PREMIUM_PRODUCT_IDS);
    return PREMIUM_PRODUCT_IDS.map((productId) => {
      const product = products.find((candidate) => candidate.productId === productId);
      if (product) return product;
      const cause = new Error(`The store returned no product for productId "${productId}"`);
      throw new BillingError("unavailable", { cause });
    });
  }

  async function getEntitlement() {
    const initialGrantCount = grantCount;
    const wasOffline = await connectivity.isOffline();
    const subscription = await adapter.getSubscription();
    if (subscription.status === "active") return issueEntitlement(subscription);

    // Offline, both stores respond from a cache that can be empty or lack a renewal.
    const isOffline = wasOffline || (await connectivity.isOffline());
    // Closing the payment sheet triggers a foreground refresh, which races with the purchase.
    const isStale = grantCount !== initialGrantCount;
    if (isOffline || isStale || subscription.status === "unknown") {
      throw new BillingError("unavailable");
    }
    return issueEntitlement(subscription);
  }

  async function purchaseProduct(productId) {
    if (!isPremiumProductId(productId)) throw new BillingError("refused");
    await assertOnline();

    // Google Play would bill a second product in addition to the existing one.
    const existingSubscription = await adapter.getSubscription();
    if (isActiveOrPending(existingSubscription)) return issueEntitlement(existingSubscription);

    const subscription = await adapter.purchaseSubscription(productId);
    if (!isActiveOrPending(subscription)) throw new BillingError("refused");
    return issueEntitlement(subscription);
  }

  async function restorePurchases() {
    // Offline, AppStore.sync() can throw userCancelled instead of networkError.
    await assertOnline();
    await adapter.syncPurchases?.();
    return getEntitlement();
  }

  return {
    getProducts: normalizeErrors(getProducts),
    getEntitlement: normalizeErrors(getEntitlement),
    purchase: normalizeErrors(shareConcurrentCalls(purchaseProduct)),
    restore: normalizeErrors(restorePurchases),
    subscribe: adapter.subscribe,
    managementUrl: adapter.managementUrl,
  };
}

function isActiveOrPending({ status }) {
  return status === "active" || status === "pending";
}

/** Wraps `operation` so that every rejection is a BillingError, "unavailable" by default. */
function normalizeErrors(operation) {
  return async (...args) => {
    try {
      return await operation(...args);
    } catch (error) {
      if (error instanceof BillingError) throw error;
      throw new BillingError("unavailable", { cause: error });
    }
  };
}
