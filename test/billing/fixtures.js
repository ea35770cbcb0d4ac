import { PRODUCT_IDS } from "../../constants/billing";
import { createBillingService } from "../../services/billing/billingService";

export const NOW = "2026-03-10T12:00:00.000Z";
export const FREE = { premium: false, productId: null, expiresAt: null, checkedAt: NOW };
export const PREMIUM = {
  premium: true,
  productId: PRODUCT_IDS.monthly,
  expiresAt: "2026-04-10T12:00:00.000Z",
  checkedAt: NOW,
};
export const PRODUCTS = [
  { productId: PRODUCT_IDS.monthly, priceString: "5,49 €" },
  { productId: PRODUCT_IDS.yearly, priceString: "32,99 €" },
];

/** Creates the production BillingService over a mock `nativeModule`, online and at NOW. */
export function createTestBilling(createAdapter, nativeModule) {
  const clock = { getNow: () => Date.parse(NOW) };
  const connectivity = { isOffline: jest.fn().mockResolvedValue(false) };
  const adapter = createAdapter({ nativeModule, clock });
  const billing = createBillingService({ adapter, clock, connectivity });
  return { billing, nativeModule, connectivity };
}

/** Creates the `addListener` and `emit` functions of an Expo native module. */
export function createEventEmitter() {
  const registrations = new Set();
  return {
    addListener(eventName, listener) {
      const registration = { eventName, listener };
      registrations.add(registration);
      return { remove: () => registrations.delete(registration) };
    },
    emit(emittedEventName, payload) {
      for (const { eventName, listener } of registrations) {
        if (eventName === emittedEventName) listener(payload);
      }
    },
  };
}

export function expectBillingError(promise, code) {
  return expect(promise).rejects.toMatchObject({ name: "BillingError", code });
}
