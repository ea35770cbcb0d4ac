export const PRODUCT_IDS = {
  monthly: "morrow_premium_monthly",
  yearly: "morrow_premium_yearly",
};
