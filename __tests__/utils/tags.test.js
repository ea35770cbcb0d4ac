import { createDefaultCollections } from "../../utils/initialData";
import { addCustomTag, deduplicateLabels, findLabel, removeLabel } from "../../utils/tags";
import { getLengthError, isWithinLength } from "../../utils/text";

const { triggerTags } = createDefaultCollections();
const builtInLabels = triggerTags.map(({ label }) => label);

test('the custom tag " stress " selects the built-in Stress and adds nothing', () => {
  expect(findLabel(builtInLabels, " stress ")).toBe("Stress");
  expect(addCustomTag(triggerTags, { id: "tag", label: " stress " })).toBe(triggerTags);
});

test.each([
  ["case", "CAFÉ VISIT"],
  ["repeated spaces", "Café \u3000 visit"],
  ["full-width letters", "Café ｖｉｓｉｔ"],
  ["Unicode composition", "Cafe\u0301 visit"],
])("comparing tags ignores %s", (_, label) => {
  expect(findLabel(["Party", "Café visit"], label)).toBe("Café visit");
});

test("addCustomTag keeps the typed case and collapses spaces", () => {
  expect(addCustomTag([], { id: "tag", label: " Long   DRIVE " })).toEqual([
    { id: "tag", label: "Long DRIVE", builtIn: false },
  ]);
});

test("deduplicateLabels keeps the first spelling", () => {
  expect(deduplicateLabels(["Stress", "Party", "stress "])).toEqual(["Stress", "Party"]);
});

test("removeLabel removes any spelling", () => {
  expect(removeLabel(["Stress", "Party"], "STRESS")).toEqual(["Party"]);
});

describe("the limit of 30 code points", () => {
  test("accepts 29 letters and an emoji whole", () => {
    const label = `${"a".repeat(29)}😊`;
    expect(isWithinLength(label, 30)).toBe(true);
    expect(getLengthError(label, 30)).toBeNull();
    expect(addCustomTag([], { id: "tag", label })).toMatchObject([{ label }]);
  });

  test("rejects 30 letters and an emoji", () => {
    const label = `${"a".repeat(30)}😊`;
    expect(isWithinLength(label, 30)).toBe(false);
    expect(getLengthError(label, 30)).toContain("1 character too long");
  });
});
