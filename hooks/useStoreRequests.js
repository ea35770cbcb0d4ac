import { BILLING_ERROR_MESSAGES } from "../constants/errorMessages";
import { useDataStore } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { BillingError } from "../utils/billingError";
import { cacheEntitlement, isPremiumActive } from "../utils/entitlement";

const PENDING_MESSAGE =
  "Your purchase is waiting for approval. Premium unlocks as soon as it comes through.";
const NOTHING_TO_RESTORE_MESSAGE = "There’s no active subscription on this store account.";
const CACHE_FAILURE_MESSAGE =
  "Morrow couldn’t save the store’s answer. Free some space on your phone, then restore purchases.";

/** Each request resolves to `{ isPremium, isError, message }` and never rejects. */
export function useStoreRequests() {
  const { billing, clock, connectivity } = useServices();
  const dataStore = useDataStore();

  async function sendRequest(requestEntitlement, notPremiumMessage) {
    try {
      if (await connectivity.isOffline()) throw new BillingError("unavailable");
      const entitlement = await requestEntitlement();
      await dataStore.update((data) => cacheEntitlement(data, entitlement));
      const isPremium = isPremiumActive(entitlement, clock.getNow());
      return { isPremium, message: isPremium ? "Premium is on. Thank you." : notPremiumMessage };
    } catch (error) {
      const message =
        error instanceof BillingError ? BILLING_ERROR_MESSAGES[error.code] : CACHE_FAILURE_MESSAGE;
      return { isPremium: false, isError: true, message };
    }
  }

  return {
    purchaseProduct: (productId) => sendRequest(() => billing.purchase(productId), PENDING_MESSAGE),
    restorePurchases: () => sendRequest(() => billing.restore(), NOTHING_TO_RESTORE_MESSAGE),
  };
}
