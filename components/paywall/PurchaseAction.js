import { Button } from "../ui";

function getLabel({ status, plan, isWaitingForStore }) {
  if (isWaitingForStore) return "Waiting for the store";
  if (status === "loading") return "Loading prices";
  return status === "ready" ? `Subscribe for ${plan.priceString} ${plan.period}` : "Subscribe";
}

/** Stays enabled without prices, because the store's own sheet shows the price before it charges. */
export function PurchaseAction({ status, plan, isWaitingForStore, onPurchase }) {
  return (
    <Button
      label={getLabel({ status, plan, isWaitingForStore })}
      testID="paywall-buy"
      busy={isWaitingForStore || status === "loading"}
      onPress={() => onPurchase(plan.productId)}
    />
  );
}
