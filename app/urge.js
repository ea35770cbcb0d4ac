import { UrgeFlow } from "../components/urge/UrgeFlow";
import { UrgeLockedState } from "../components/urge/UrgeLockedState";
import { useHasHadPremium } from "../hooks/useHasHadPremium";

export default function UrgeRoute() {
  return useHasHadPremium() ? <UrgeFlow /> : <UrgeLockedState />;
}
