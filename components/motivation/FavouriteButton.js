import { useFavouriteQuotes } from "../../hooks/useFavouriteQuotes";
import { CircleButton } from "../ui";

export function FavouriteButton({ quoteId, ...props }) {
  const { favouriteIds, toggleFavourite } = useFavouriteQuotes();
  const isFavourite = favouriteIds.includes(quoteId);
  return (
    <CircleButton
      icon="heart"
      color="accent"
      filled={isFavourite}
      label={isFavourite ? "Remove from favourites" : "Add to favourites"}
      onPress={() => toggleFavourite(quoteId)}
      {...props}
    />
  );
}
