import { useState } from "react";
import { SAVE_ERROR_MESSAGE } from "../constants/errorMessages";
import { useCollection, useDataStore } from "../context/DataContext";
import { useShowToast } from "../context/ToastContext";
import { createId } from "../utils/records";
import { collapseSpaces } from "../utils/text";
import { appendDistraction, sortDistractions } from "../utils/urge";
import { useTask } from "./useTask";
import { useUpdateData } from "./useUpdateData";

export function useDistractions() {
  const items = sortDistractions(useCollection("distractionItems"));
  const dataStore = useDataStore();
  const showToast = useShowToast();
  const updateData = useUpdateData();
  const { runTask } = useTask(() => showToast(SAVE_ERROR_MESSAGE));
  const [typedText, setTypedText] = useState("");

  /** Resolves to true if this call saved the item. */
  function addTypedItem() {
    const item = { id: createId(), text: collapseSpaces(typedText) };
    return runTask(async () => {
      await dataStore.update((data) => ({
        distractionItems: appendDistraction(data.distractionItems, item),
      }));
      setTypedText("");
    });
  }

  function removeItem(id) {
    updateData((data) => ({
      distractionItems: data.distractionItems.filter((item) => item.id !== id),
    }));
  }

  return { items, typedText, setTypedText, addTypedItem, removeItem };
}
