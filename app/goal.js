import { GoalEditor } from "../components/motivation/GoalEditor";
import { LockedState } from "../components/paywall/LockedState";
import { DetailScreen } from "../components/ui";
import { useHasHadPremium } from "../hooks/useHasHadPremium";

export default function GoalRoute() {
  if (useHasHadPremium()) return <GoalEditor />;
  return (
    <DetailScreen title="Your reward">
      <LockedState feature="motivation" />
    </DetailScreen>
  );
}
