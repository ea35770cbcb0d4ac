import { FavouriteList } from "../components/motivation/FavouriteList";
import { LockedState } from "../components/paywall/LockedState";
import { DetailScreen } from "../components/ui";
import { useIsPremium } from "../context/useIsPremium";

export default function FavouritesRoute() {
  const isPremium = useIsPremium();
  return (
    <DetailScreen title="Favourites" subtitle="The words you chose to keep.">
      {isPremium ? <FavouriteList /> : <LockedState feature="motivation" />}
    </DetailScreen>
  );
}
