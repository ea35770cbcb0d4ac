import { useState } from "react";
import { useCollection } from "../context/DataContext";
import { createId } from "../utils/records";
import { collapseSpaces } from "../utils/text";
import { appendDistraction, sortDistractions } from "../utils/urge";
import { useTask } from "./useTask";
import { useUpdateData } from "./useUpdateData";

export function useDistractions() {
  const items = sortDistractions(useCollection("distractionItems"));
  const updateData = useUpdateData();
  const { runTask } = useTask();
  const [typedText, setTypedText] = useState("");

  function addTypedItem() {
    const item = { id: createId(), text: collapseSpaces(typedText) };
    runTask(async () => {
      const isSaved = await updateData((data) => ({
        distractionItems: appendDistraction(data.distractionItems, item),
      }));
      if (isSaved) setTypedText("");
    });
  }

  function removeItem(id) {
    updateData((data) => ({
      distractionItems: data.distractionItems.filter((item) => item.id !== id),
    }));
  }

  return { items, typedText, setTypedText, addTypedItem, removeItem };
}
