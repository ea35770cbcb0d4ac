import { useEffect, useState } from "react";
import { PRODUCT_IDS } from "../constants/billing";
import { useServices } from "../context/ServicesContext";

const PLANS = [
  { productId: PRODUCT_IDS.yearly, title: "Yearly", period: "a year" },
  { productId: PRODUCT_IDS.monthly, title: "Monthly", period: "a month" },
];
const LOADING_STATE = { status: "loading", products: [] };

/** `status` is "loading", "unavailable" or "ready". When ready, each plan has a `priceString`. */
export function usePlans() {
  const { billing } = useServices();
  const [{ status, products }, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (status !== "loading") return;
    billing.getProducts().then(
      (loadedProducts) => setState({ status: "ready", products: loadedProducts }),
      () => setState({ status: "unavailable", products: [] }),
    );
  }, [billing, status]);

  const plans = PLANS.map((plan) => ({
    ...plan,
    ...products.find(({ productId }) => productId === plan.productId),
  }));
  return { status, plans, reloadPlans: () => setState(LOADING_STATE) };
}
