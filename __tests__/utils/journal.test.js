import { buildCheckIn } from "../../test/builders";
import { buildJournalRows, searchCheckIns, sortNewestFirst } from "../../utils/journal";

const CHECK_INS = Object.freeze([
  buildCheckIn("2026-05-02", { gratitude: "A quiet café, and I didn’t rush", tags: ["Stress"] }),
  buildCheckIn("2025-05-31", { gratitude: "朝の散歩とガム", tags: ["After work"] }),
  buildCheckIn("2026-05-19", { gratitude: "Quiet evening (at last)" }),
]);

test("rows are newest first, under one heading for each month of each year", () => {
  expect(buildJournalRows(sortNewestFirst(CHECK_INS))).toMatchObject([
    { type: "heading", key: "2026-05" },
    { type: "entry", key: "2026-05-19" },
    { type: "entry", key: "2026-05-02" },
    { type: "heading", key: "2025-05" },
    { type: "entry", key: "2025-05-31" },
  ]);
});

describe("searchCheckIns", () => {
  test.each([
    ["matches everything for a blank query", " ", ["2026-05-02", "2025-05-31", "2026-05-19"]],
    ["ignores case", "QUIET", ["2026-05-02", "2026-05-19"]],
    ["ignores accents", "cafe", ["2026-05-02"]],
    ["ignores the form of an apostrophe", "didn't", ["2026-05-02"]],
    ["matches tags", "after work", ["2025-05-31"]],
    ["requires every word, in the note or a tag", "stress quiet", ["2026-05-02"]],
    ["matches inside Japanese text", "散歩", ["2025-05-31"]],
    ["distinguishes voiced kana", "カム", []],
    ["treats punctuation literally", "(at", ["2026-05-19"]],
  ])("%s", (_, query, expectedDates) => {
    expect(searchCheckIns(CHECK_INS, query).map(({ date }) => date)).toEqual(expectedDates);
  });
});
