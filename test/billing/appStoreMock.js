import { PRODUCT_IDS } from "../../constants/billing";
import { createAppStoreAdapter } from "../../services/billing/appStoreAdapter";
import { createEventEmitter, createTestBilling, PREMIUM, PRODUCTS } from "./fixtures";

export function buildTransaction(overrides) {
  return {
    transactionId: "2000000000000001",
    productId: PRODUCT_IDS.monthly,
    isVerified: true,
    isUpgraded: false,
    expirationDate: Date.parse(PREMIUM.expiresAt),
    ...overrides,
  };
}

/** Builds an element of `getCurrentEntitlements`, the only result that includes `renewalInfo`. */
export function buildCurrentEntitlement(overrides) {
  return buildTransaction({ renewalInfo: { isVerified: true }, ...overrides });
}

export function buildStoreKitError(code) {
  return Object.assign(new Error(`StoreKit failed with code "${code}"`), { code });
}

/** Mocks StoreBillingModule.swift. */
export function createAppStoreMock({
  currentEntitlements = [],
  unfinishedTransactions = [],
  purchaseResult = { status: "success", transaction: buildTransaction() },
  products = PRODUCTS,
} = {}) {
  let unfinished = unfinishedTransactions;
  return {
    ...createEventEmitter(),
    getProducts: jest.fn(async (productIds) =>
      products
        .filter(({ productId }) => productIds.includes(productId))
        .map(({ productId, priceString }) => ({ productId, displayPrice: priceString })),
    ),
    purchaseProduct: jest.fn(async () => {
      if (purchaseResult.transaction) unfinished = [...unfinished, purchaseResult.transaction];
      return purchaseResult;
    }),
    getCurrentEntitlements: jest.fn(async () => currentEntitlements),
    getUnfinishedTransactions: jest.fn(async () => unfinished),
    finishTransaction: jest.fn(async (finishedId) => {
      unfinished = unfinished.filter(({ transactionId }) => transactionId !== finishedId);
    }),
    syncTransactions: jest.fn(async () => {}),
  };
}

export function setUpAppStore(options) {
  return createTestBilling(createAppStoreAdapter, createAppStoreMock(options));
}
