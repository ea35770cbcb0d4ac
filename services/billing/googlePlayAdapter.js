import { BillingError } from "../../utils/billingError";
import { getNextPeriodBoundary } from "./billingPeriod";
import { assertResponseOk, RESPONSE_CODES } from "./googlePlayResponse";
import { isPremiumProductId, PERIOD_MONTHS_BY_PRODUCT_ID } from "./products";
import { shareConcurrentCalls } from "./shareConcurrentCalls";

const PURCHASES_UPDATED_EVENT = "onPurchasesUpdated";

// Values of Purchase.PurchaseState.
const PURCHASE_STATES = { purchased: 1, pending: 2 };

/** Creates the Google Play Billing adapter for `createBillingService`. */
export function createGooglePlayAdapter({ nativeModule, clock }) {
  const listeners = new Set();
  let activeFlow = null;

  // One event carries both the outcome of a billing flow and purchases completed outside one.
  nativeModule.addListener(PURCHASES_UPDATED_EVENT, (response) => {
    if (activeFlow && isFlowOutcome(response, activeFlow.productId)) {
      activeFlow.resolve(response);
      activeFlow = null;
    } else if (response.responseCode === RESPONSE_CODES.ok) {
      listeners.forEach((listener) => listener());
    }
  });

  // BillingClient responds with DEVELOPER_ERROR to startConnection while it is connecting.
  const ensureConnection = shareConcurrentCalls(async () => {
    const response = await nativeModule.startConnection();
    if (response.responseCode !== RESPONSE_CODES.ok) {
      throw new BillingError("unavailable", { cause: response });
    }
  });

  async function queryBasePlans(productIds) {
    await ensureConnection();
    const response = await nativeModule.queryProductDetails(productIds);
    assertResponseOk(response);
    return response.products.flatMap(({ productId, offers }) => {
      const basePlan = offers.find(({ offerId }) => !offerId);
      return basePlan ? [{ productId, ...basePlan }] : [];
    });
  }

  async function runBillingFlow({ productId, offerToken }) {
    // The event can arrive before launchBillingFlow resolves.
    const outcomePromise = new Promise((resolve) => {
      activeFlow = { productId, resolve };
    });
    try {
      const response = await nativeModule.launchBillingFlow(productId, offerToken);
      return response.responseCode === RESPONSE_CODES.ok ? await outcomePromise : response;
    } finally {
      activeFlow = null;
    }
  }

  async function acknowledgePurchases(purchases) {
    // A paid purchase grants premium even if acknowledgement fails. The next refresh retries.
    await Promise.allSettled(
      purchases
        .filter((purchase) => isActive(purchase) && !purchase.isAcknowledged)
        .map(({ purchaseToken }) => nativeModule.acknowledgePurchase(purchaseToken)),
    );
  }

  async function processPurchasesResponse(response) {
    assertResponseOk(response);
    const purchases = response.purchases.filter(({ productIds }) =>
      productIds.some(isPremiumProductId),
    );
    await acknowledgePurchases(purchases);
    return deriveSubscription(purchases, clock.getNow());
  }

  async function getSubscription() {
    await ensureConnection();
    return processPurchasesResponse(await nativeModule.queryPurchases());
  }

  return {
    managementUrl: "https://play.google.com/store/account/subscriptions",

    async getProducts(productIds) {
      const basePlans = await queryBasePlans(productIds);
      // A base plan has exactly one pricing phase.
      return basePlans.map(({ productId, formattedPrices }) => ({
        productId,
        priceString: formattedPrices[0],
      }));
    },

    getSubscription,

    async purchaseSubscription(productId) {
      const [basePlan] = await queryBasePlans([productId]);
      if (!basePlan) throw new BillingError("refused");
      const response = await runBillingFlow(basePlan);
      return requiresRefresh(response) ? getSubscription() : processPurchasesResponse(response);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function isFlowOutcome({ purchases }, productId) {
  return (
    purchases.length === 0 || purchases.some(({ productIds }) => productIds.includes(productId))
  );
}

function requiresRefresh({ responseCode, purchases }) {
  return (
    responseCode === RESPONSE_CODES.itemAlreadyOwned ||
    (responseCode === RESPONSE_CODES.ok && purchases.length === 0)
  );
}

function isActive({ purchaseState, isSuspended }) {
  return purchaseState === PURCHASE_STATES.purchased && !isSuspended;
}

function deriveSubscription(purchases, now) {
  const [latest] = purchases
    .filter(isActive)
    .map(({ productIds, purchaseTime }) => {
      const productId = productIds.find(isPremiumProductId);
      const periodMonths = PERIOD_MONTHS_BY_PRODUCT_ID[productId];
      // Google Play gives the client no expiration time, so this value is an estimate.
      const expirationTime = getNextPeriodBoundary({ purchaseTime, periodMonths, now });
      return { productId, expirationTime };
    })
    .sort((first, second) => second.expirationTime - first.expirationTime);
  if (latest) return { status: "active", ...latest };

  const isPending = purchases.some(
    ({ purchaseState }) => purchaseState === PURCHASE_STATES.pending,
  );
  return { status: isPending ? "pending" : "inactive" };
}
