import { isPremiumActive } from "../utils/entitlement";
import { useCollection } from "./DataContext";
import { useTimeValue } from "./TimeContext";

/** The only source of premium status. It turns false at expiry, without a relaunch. */
export function useIsPremium() {
  const entitlement = useCollection("entitlement");
  return useTimeValue((now) => isPremiumActive(entitlement, now));
}
