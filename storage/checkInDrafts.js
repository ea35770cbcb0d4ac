// Unsaved check-ins, at most one for each date. The key is optional and is never exported.
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { isDateKey } from "../utils/dateKeys";
import { readEnvelope, writeEnvelope } from "./envelope";
import { getCollectionKey } from "./keys";
import { moodSchema, urgeSchema } from "./schemas";

const DRAFTS_KEY = getCollectionKey("checkInDrafts");

// A draft's text has no length limit, because the form keeps oversized text too.
const draftsSchema = v.array(
  v.object({
    date: v.custom(isDateKey),
    fields: v.object({
      mood: v.nullable(moodSchema),
      urge: urgeSchema,
      tags: v.array(v.string()),
      gratitude: v.string(),
      typedTag: v.string(),
    }),
  }),
);

/** The state is `{ drafts }`. Calls must not overlap; the data store's queue serializes them. */
export function createDraftStore(storage) {
  const state = createStore(() => ({ drafts: [] }));

  /** A damaged value reads as no drafts, so that it cannot block the saved data. */
  async function loadDrafts() {
    const drafts = await readEnvelope(storage, DRAFTS_KEY, draftsSchema).catch(() => null);
    state.setState({ drafts: drafts ?? [] });
  }

  /** Stores the draft of `date`, or removes it when `fields` is null. */
  async function setDraft(date, fields) {
    const previousDrafts = state.getState().drafts;
    const otherDrafts = previousDrafts.filter((draft) => draft.date !== date);
    if (fields === null && otherDrafts.length === previousDrafts.length) return;
    const drafts = fields === null ? otherDrafts : [...otherDrafts, { date, fields }];
    await writeEnvelope(storage, DRAFTS_KEY, drafts);
    state.setState({ drafts });
  }

  return { state, loadDrafts, setDraft };
}
