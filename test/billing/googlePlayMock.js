import { PRODUCT_IDS } from "../../constants/billing";
import { createGooglePlayAdapter } from "../../services/billing/googlePlayAdapter";
import { createEventEmitter, createTestBilling, NOW, PRODUCTS } from "./fixtures";

// Declared independently of the adapter, so that an incorrect value there fails a test.
export const BillingResponseCode = {
  SERVICE_TIMEOUT: -3,
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  DEVELOPER_ERROR: 5,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
  ITEM_NOT_OWNED: 8,
  NETWORK_ERROR: 12,
};
export const PurchaseState = { UNSPECIFIED_STATE: 0, PURCHASED: 1, PENDING: 2 };

export function buildPurchase(overrides) {
  return {
    productIds: [PRODUCT_IDS.monthly],
    purchaseToken: "purchase-token",
    purchaseState: PurchaseState.PURCHASED,
    purchaseTime: Date.parse(NOW),
    isAcknowledged: true,
    isSuspended: false,
    ...overrides,
  };
}

export function buildResponse(codeName) {
  return { responseCode: BillingResponseCode[codeName], debugMessage: "" };
}

export function buildPurchasesResponse(codeName, purchases = []) {
  return { ...buildResponse(codeName), purchases };
}

function buildProductDetails({ productId, priceString }) {
  return {
    productId,
    offers: [
      { offerId: "trial", offerToken: "trial-token", formattedPrices: ["Free", priceString] },
      { offerId: null, offerToken: "base-plan-token", formattedPrices: [priceString] },
    ],
  };
}

/** Mocks StoreBillingModule.kt. `flowEvents` are emitted after `launchBillingFlow` resolves. */
export function createGooglePlayMock({
  purchases = [],
  flowEvents = [buildPurchasesResponse("OK", [buildPurchase({ isAcknowledged: false })])],
  products = PRODUCTS,
} = {}) {
  const emitter = createEventEmitter();
  return {
    ...emitter,
    startConnection: jest.fn(async () => buildResponse("OK")),
    queryPurchases: jest.fn(async () => buildPurchasesResponse("OK", purchases)),
    queryProductDetails: jest.fn(async (productIds) => ({
      ...buildResponse("OK"),
      products: products
        .filter(({ productId }) => productIds.includes(productId))
        .map(buildProductDetails),
    })),
    launchBillingFlow: jest.fn(async () => {
      setTimeout(() => flowEvents.forEach((event) => emitter.emit("onPurchasesUpdated", event)));
      return buildResponse("OK");
    }),
    acknowledgePurchase: jest.fn(async () => buildResponse("OK")),
  };
}

export function setUpGooglePlay(options) {
  return createTestBilling(createGooglePlayAdapter, createGooglePlayMock(options));
}
