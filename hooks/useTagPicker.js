import { useState } from "react";
import { useCollection } from "../context/DataContext";
import { listDraftTags } from "../utils/checkInDraft";
import { createId } from "../utils/records";
import { addCustomTag, deduplicateLabels, findLabel, removeLabel } from "../utils/tags";
import { useUpdateData } from "./useUpdateData";

export function useTagPicker(draft, changeDraft) {
  const triggerTags = useCollection("triggerTags");
  const updateData = useUpdateData();
  // A saved entry can have tags that were removed since. They stay available while it is open.
  const [savedLabels] = useState(draft.tags);
  const labels = deduplicateLabels([...triggerTags.map(({ label }) => label), ...savedLabels]);
  const isSelected = (label) => findLabel(draft.tags, label) !== undefined;

  function toggleLabel(label) {
    changeDraft({
      tags: isSelected(label) ? removeLabel(draft.tags, label) : [...draft.tags, label],
    });
  }

  async function addTypedTag() {
    const tag = { id: createId(), label: draft.typedTag };
    const isSaved = await updateData((data) => ({
      triggerTags: addCustomTag(data.triggerTags, tag),
    }));
    if (isSaved) changeDraft({ tags: listDraftTags(draft, triggerTags), typedTag: "" });
    return isSaved;
  }

  async function removeTag({ id, label }) {
    const isSaved = await updateData((data) => ({
      triggerTags: data.triggerTags.filter((tag) => tag.id !== id),
    }));
    if (isSaved && !findLabel(savedLabels, label)) {
      changeDraft({ tags: removeLabel(draft.tags, label) });
    }
  }

  return {
    options: labels.map((label) => ({ label, isSelected: isSelected(label) })),
    customTags: triggerTags.filter(({ builtIn }) => !builtIn),
    toggleLabel,
    addTypedTag,
    removeTag,
  };
}
