import { BadgeGrid } from "../../components/milestones/BadgeGrid";
import { UpNextCard } from "../../components/milestones/UpNextCard";
import { Heading, Screen } from "../../components/ui";
import { useBadges } from "../../hooks/useBadges";

export default function MilestonesRoute() {
  const { badges, earnedCount } = useBadges();
  return (
    <Screen hasTabBar>
      <Heading
        title="Milestones"
        subtitle={
          earnedCount === 0
            ? "Your first one is less than a day away."
            : `${earnedCount} of ${badges.length} earned. Each one stays yours.`
        }
      />
      <UpNextCard />
      <BadgeGrid badges={badges} />
    </Screen>
  );
}
