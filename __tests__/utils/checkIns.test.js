import { DAY_MS } from "../../constants/time";
import { buildCheckIn, NOW } from "../../test/builders";
import {
  findCheckIn,
  listHighUrgeCheckIns,
  isSupportDue,
  matchCheckIns,
  removeCheckIn,
  upsertCheckIn,
} from "../../utils/checkIns";
import { formatDateKey } from "../../utils/dateKeys";
import { buildJournalRows } from "../../utils/journal";

function getChicagoDate(localTime) {
  return formatDateKey(Date.parse(`${localTime}-06:00`), "America/Chicago");
}

describe("upsertCheckIn", () => {
  test("keeps one entry for check-ins at 09:00 and 20:00 in Chicago", () => {
    const morningCheckIn = buildCheckIn(getChicagoDate("2026-01-15T09:00"), { mood: 2 });
    const eveningCheckIn = buildCheckIn(getChicagoDate("2026-01-15T20:00"), { mood: 5 });

    expect(upsertCheckIn([morningCheckIn], eveningCheckIn)).toMatchObject([
      { id: morningCheckIn.id, date: "2026-01-15", mood: 5 },
    ]);
  });

  test("keeps the entry's own date when it is saved after midnight", () => {
    const date = getChicagoDate("2026-01-15T23:58");
    const checkIn = buildCheckIn(date, { updatedAt: "2026-01-16T06:02:00.000Z" });
    expect(upsertCheckIn([], checkIn)).toMatchObject([{ date: "2026-01-15" }]);
  });

  test("leaves the entries of other dates unchanged", () => {
    const existingCheckIn = buildCheckIn("2026-05-19");
    const pastCheckIn = buildCheckIn("2026-04-02");
    expect(upsertCheckIn([existingCheckIn], pastCheckIn)).toEqual([existingCheckIn, pastCheckIn]);
  });
});

test("a check-in at 23:50 is not today's at 07:00", () => {
  const checkIns = [buildCheckIn(getChicagoDate("2026-01-15T23:50"))];
  expect(findCheckIn(checkIns, getChicagoDate("2026-01-16T07:00"))).toBeUndefined();
});

describe("an entry saved in Auckland on 06-10 and opened in Honolulu on 06-09", () => {
  const date = formatDateKey(Date.parse("2026-06-10T09:00+12:00"), "Pacific/Auckland");
  const checkIn = buildCheckIn(date);

  test("is listed under its own date", () => {
    expect(buildJournalRows([checkIn])).toContainEqual({
      type: "entry",
      key: "2026-06-10",
      checkIn,
    });
  });

  test("is not today's entry", () => {
    const todayKey = formatDateKey(Date.parse("2026-06-09T22:00-10:00"), "Pacific/Honolulu");
    expect(todayKey).toBe("2026-06-09");
    expect(findCheckIn([checkIn], todayKey)).toBeUndefined();
  });
});

test("removeCheckIn removes only the given date", () => {
  const checkIns = [buildCheckIn("2026-05-18"), buildCheckIn("2026-05-19")];
  expect(removeCheckIn(checkIns, "2026-05-18")).toEqual([checkIns[1]]);
});

test("matchCheckIns leaves a gap for a day without a check-in", () => {
  const checkIns = [
    buildCheckIn("2026-05-20", { mood: 2 }),
    buildCheckIn("2026-05-18", { mood: 4 }),
    buildCheckIn("2026-05-17", { mood: 5 }),
  ];
  const days = matchCheckIns(checkIns, ["2026-05-18", "2026-05-19", "2026-05-20"]);
  expect(days.map(({ checkIn }) => checkIn?.mood)).toEqual([4, undefined, 2]);
});

describe("the support card", () => {
  const todayKey = "2026-05-20";
  const pastCheckIn = buildCheckIn("2026-05-19", { urge: 9, updatedAt: "2026-05-20T12:00:00Z" });

  test.each([9, 10])("applies to an urge of %d", (urge) => {
    const checkIn = buildCheckIn(todayKey, { urge });
    expect(listHighUrgeCheckIns([checkIn])).toEqual([checkIn]);
  });

  test("does not apply to an urge of 8", () => {
    expect(listHighUrgeCheckIns([buildCheckIn(todayKey, { urge: 8 })])).toEqual([]);
  });

  test("follows the last saved high urge, whatever its date", () => {
    const checkIns = [
      buildCheckIn(todayKey, { urge: 10 }),
      pastCheckIn,
      buildCheckIn("2026-05-01", { urge: 10 }),
    ];
    expect(listHighUrgeCheckIns(checkIns)[0]).toBe(pastCheckIn);
  });

  test("is due for the whole of the check-in's date", () => {
    const now = Date.parse("2026-05-20T23:59Z");
    expect(isSupportDue(buildCheckIn(todayKey, { urge: 9 }), { todayKey, now })).toBe(true);
  });

  test("is due right after saving an earlier date", () => {
    expect(isSupportDue(pastCheckIn, { todayKey, now: NOW })).toBe(true);
  });

  test("is not due a day after saving an earlier date", () => {
    expect(isSupportDue(pastCheckIn, { todayKey: "2026-05-21", now: NOW + DAY_MS })).toBe(false);
  });
});
