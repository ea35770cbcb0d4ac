import { BillingError } from "../../utils/billingError";
import { isPremiumProductId } from "./products";

// networkError, systemError and any unlisted code map to "unavailable".
const ERROR_CODE_BY_STOREKIT_CODE = {
  userCancelled: "cancelled",
  purchaseError: "refused",
  notAvailableInStorefront: "refused",
  notEntitled: "refused",
};

/** Creates the StoreKit 2 adapter for `createBillingService`. */
export function createAppStoreAdapter({ nativeModule, clock }) {
  async function finishVerifiedTransactions() {
    try {
      const transactions = await nativeModule.getUnfinishedTransactions();
      for (const { transactionId, productId, isVerified } of transactions) {
        if (isVerified && isPremiumProductId(productId)) {
          await nativeModule.finishTransaction(transactionId);
        }
      }
    } catch {
      // A paid transaction grants premium even while unfinished. The next refresh retries.
    }
  }

  return {
    managementUrl: "https://apps.apple.com/account/subscriptions",

    async getProducts(productIds) {
      const products = await nativeModule.getProducts(productIds).catch(throwBillingError);
      return products.map(({ productId, displayPrice }) => ({
        productId,
        priceString: displayPrice,
      }));
    },

    async getSubscription() {
      const transactions = await nativeModule.getCurrentEntitlements();
      await finishVerifiedTransactions();
      return deriveSubscription(transactions, clock.getNow());
    },

    async purchaseSubscription(productId) {
      const result = await nativeModule.purchaseProduct(productId).catch(throwBillingError);
      if (result.status === "userCancelled") throw new BillingError("cancelled");
      if (result.status === "pending") return { status: "pending" };
      if (result.status !== "success") return { status: "unknown" };
      await finishVerifiedTransactions();
      return deriveSubscription([result.transaction], clock.getNow());
    },

    async syncPurchases() {
      await nativeModule.syncTransactions().catch(throwBillingError);
    },

    subscribe(listener) {
      // Transaction.updates excludes the result of a purchase call, so no event is filtered.
      const eventSubscription = nativeModule.addListener("onTransactionUpdated", () => listener());
      return () => eventSubscription.remove();
    },
  };
}

function throwBillingError(cause) {
  throw new BillingError(ERROR_CODE_BY_STOREKIT_CODE[cause.code] ?? "unavailable", { cause });
}

function deriveSubscription(transactions, now) {
  const candidates = transactions.filter(
    ({ productId, revocationDate, isUpgraded }) =>
      isPremiumProductId(productId) && !revocationDate && !isUpgraded,
  );
  const [latest] = candidates
    .filter(({ isVerified }) => isVerified)
    .map((transaction) => ({
      productId: transaction.productId,
      expirationTime: getExpirationTime(transaction),
    }))
    .sort((first, second) => second.expirationTime - first.expirationTime);
  if (latest && now < latest.expirationTime) return { status: "active", ...latest };

  // Without verified renewalInfo, an expired transaction can still be in its grace period.
  const isConclusive = candidates.every(
    ({ isVerified, renewalInfo }) => isVerified && renewalInfo?.isVerified,
  );
  return { status: isConclusive ? "inactive" : "unknown" };
}

function getExpirationTime({ expirationDate, renewalInfo }) {
  const gracePeriodEnd = renewalInfo?.isVerified ? renewalInfo.gracePeriodExpirationDate : null;
  return Math.max(expirationDate ?? 0, gracePeriodEnd ?? 0);
}
