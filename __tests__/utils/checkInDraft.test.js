import { buildCheckIn, NOW } from "../../test/builders";
import { applyCheckInDraft, createCheckInDraft, listDraftTags } from "../../utils/checkInDraft";

const TRIGGER_TAGS = [{ id: "stress", label: "Stress", builtIn: true }];

describe("createCheckInDraft", () => {
  test("starts without a mood", () => {
    expect(createCheckInDraft()).toEqual({
      mood: null,
      urge: 0,
      tags: [],
      gratitude: "",
      typedTag: "",
    });
  });

  test("copies only the editable fields of a check-in", () => {
    const fields = { mood: 4, urge: 7, tags: ["Stress"], gratitude: "Tea" };
    expect(createCheckInDraft(buildCheckIn("2026-05-20", fields))).toEqual({
      ...fields,
      typedTag: "",
    });
  });
});

test.each([
  [["Party"], "  ", ["Party"]],
  [["Party"], " stress ", ["Party", "Stress"]],
  [["Stress"], "STRESS", ["Stress"]],
  [[], " Late   shift ", ["Late shift"]],
])("listDraftTags combines %j and the typed tag %j into %j", (tags, typedTag, expected) => {
  expect(listDraftTags({ tags, typedTag }, TRIGGER_TAGS)).toEqual(expected);
});

describe("applyCheckInDraft", () => {
  function applyDraft(fields, checkIns = []) {
    const draft = { ...createCheckInDraft(), mood: 4, ...fields };
    const options = { date: "2026-05-19", now: NOW, checkInId: "new-check-in", tagId: "new-tag" };
    return applyCheckInDraft({ checkIns, triggerTags: TRIGGER_TAGS }, draft, options);
  }

  test("creates a check-in with a trimmed note, and changes no other collection", () => {
    expect(applyDraft({ gratitude: " Tea\n" })).toEqual({
      checkIns: [
        {
          id: "new-check-in",
          date: "2026-05-19",
          mood: 4,
          urge: 0,
          tags: [],
          gratitude: "Tea",
          updatedAt: "2026-05-20T12:00:00.000Z",
        },
      ],
    });
  });

  test("replaces the check-in of the same date, which keeps its ID", () => {
    const checkIn = buildCheckIn("2026-05-19", { mood: 1 });
    expect(applyDraft({}, [checkIn]).checkIns).toMatchObject([{ id: checkIn.id, mood: 4 }]);
  });

  test("saves a typed tag on the check-in and as a custom tag", () => {
    const { checkIns, triggerTags } = applyDraft({ typedTag: " Payday " });
    expect(checkIns[0].tags).toEqual(["Payday"]);
    expect(triggerTags).toEqual([
      ...TRIGGER_TAGS,
      { id: "new-tag", label: "Payday", builtIn: false },
    ]);
  });

  test("adds no custom tag for a typed tag that exists", () => {
    expect(applyDraft({ typedTag: "stress" }).triggerTags).toBe(TRIGGER_TAGS);
  });
});
