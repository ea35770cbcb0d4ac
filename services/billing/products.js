import { PRODUCT_IDS } from "../../constants/billing";

export const PREMIUM_PRODUCT_IDS = [PRODUCT_IDS.monthly, PRODUCT_IDS.yearly];

export const PERIOD_MONTHS_BY_PRODUCT_ID = {
  [PRODUCT_IDS.monthly]: 1,
  [PRODUCT_IDS.yearly]: 12,
};

export function isPremiumProductId(productId) {
  return PREMIUM_PRODUCT_IDS.includes(productId);
}
