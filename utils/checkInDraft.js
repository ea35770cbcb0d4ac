import { upsertCheckIn } from "./checkIns";
import { formatTimestamp } from "./records";
import { addCustomTag, deduplicateLabels, findLabel } from "./tags";
import { collapseSpaces } from "./text";

/** `typedTag` is the text of a custom tag that the user has not added yet. */
export function createCheckInDraft({ mood = null, urge = 0, tags = [], gratitude = "" } = {}) {
  return { mood, urge, tags, gratitude, typedTag: "" };
}

/** The draft's tags with its typed tag, spelled as in `triggerTags` if it is one of them. */
export function listDraftTags({ tags, typedTag }, triggerTags) {
  const typedLabel = collapseSpaces(typedTag);
  if (typedLabel === "") return tags;
  const knownLabels = triggerTags.map(({ label }) => label);
  return deduplicateLabels([...tags, findLabel(knownLabels, typedLabel) ?? typedLabel]);
}

/** The collections that change when `draft` is saved. A typed tag is saved with it. */
export function applyCheckInDraft(data, draft, { date, now, checkInId, tagId }) {
  const checkIns = upsertCheckIn(data.checkIns, {
    id: checkInId,
    date,
    mood: draft.mood,
    urge: draft.urge,
    tags: listDraftTags(draft, data.triggerTags),
    gratitude: draft.gratitude.trim(),
    updatedAt: formatTimestamp(now),
  });
  if (draft.typedTag.trim() === "") return { checkIns };
  return {
    checkIns,
    triggerTags: addCustomTag(data.triggerTags, { id: tagId, label: draft.typedTag }),
  };
}
