import { LockedState } from "../../components/paywall/LockedState";
import { ExportOptions } from "../../components/settings/ExportOptions";
import { DetailScreen } from "../../components/ui";
import { useIsPremium } from "../../context/useIsPremium";

export default function ExportRoute() {
  const isPremium = useIsPremium();
  return (
    <DetailScreen title="Export" subtitle="Your history belongs to you.">
      {isPremium ? <ExportOptions /> : <LockedState feature="export" />}
    </DetailScreen>
  );
}
