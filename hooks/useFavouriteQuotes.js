import { useCollection } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { toggleItem } from "../utils/arrays";
import { useUpdateData } from "./useUpdateData";

function listQuoteIds(quoteFavourites) {
  return quoteFavourites.map(({ quoteId }) => quoteId);
}

export function useFavouriteQuotes() {
  const favouriteIds = listQuoteIds(useCollection("quoteFavourites"));
  const { haptics } = useServices();
  const updateData = useUpdateData();

  function toggleFavourite(id) {
    haptics.playSelection();
    updateData((data) => ({
      quoteFavourites: toggleItem(listQuoteIds(data.quoteFavourites), id).map((quoteId) => ({
        quoteId,
      })),
    }));
  }

  return { favouriteIds, toggleFavourite };
}
