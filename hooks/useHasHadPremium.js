import { useState } from "react";
import { useIsPremium } from "../context/useIsPremium";

/** True from the first moment of premium until unmount, so that expiry interrupts no flow. */
export function useHasHadPremium() {
  const isPremium = useIsPremium();
  const [hasHadPremium, setHasHadPremium] = useState(isPremium);
  if (isPremium && !hasHadPremium) setHasHadPremium(true);
  return hasHadPremium;
}
