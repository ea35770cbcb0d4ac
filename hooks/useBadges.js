import { useCollection } from "../context/DataContext";
import { useIsPremium } from "../context/useIsPremium";
import { listBadges } from "../utils/milestones";

/** `earnedCount` includes premium-locked badges, which are earned all the same. */
export function useBadges() {
  const badges = listBadges(useCollection("milestoneUnlocks"), useIsPremium());
  return { badges, earnedCount: badges.filter(({ unlocks }) => unlocks.length > 0).length };
}
