import { BREATHING_TOTAL_SECONDS, getBreathingState } from "../../utils/breathing";
import { appendDistraction, sortDistractions, upsertUrgeEvent } from "../../utils/urge";

describe("4-7-8 breathing", () => {
  test("lasts three cycles of 19 seconds", () => {
    expect(BREATHING_TOTAL_SECONDS).toBe(57);
  });

  test.each([
    [0, 1, "inhale", 4],
    [3, 1, "inhale", 1],
    [4, 1, "hold", 7],
    [11, 1, "exhale", 8],
    [19, 2, "inhale", 4],
    [56, 3, "exhale", 1],
  ])("second %d is in cycle %d, %s, with %d left", (second, cycleNumber, name, secondsLeft) => {
    expect(getBreathingState(second)).toMatchObject({ cycleNumber, phase: { name }, secondsLeft });
  });
});

describe("upsertUrgeEvent", () => {
  const startedAt = "2026-05-20T12:00:00.000Z";
  const urgeEvent = { id: "urge-1", startedAt, stepsCompleted: 2, passed: null };

  test("appends the event of a new flow", () => {
    const nextEvent = { ...urgeEvent, id: "urge-2", stepsCompleted: 0 };
    expect(upsertUrgeEvent([urgeEvent], nextEvent)).toEqual([urgeEvent, nextEvent]);
  });

  test("keeps one event as a flow advances", () => {
    const finishedEvent = { ...urgeEvent, stepsCompleted: 4, passed: true };
    expect(upsertUrgeEvent([urgeEvent], finishedEvent)).toEqual([finishedEvent]);
  });

  test("never lowers stepsCompleted", () => {
    expect(upsertUrgeEvent([urgeEvent], { ...urgeEvent, stepsCompleted: 1 })).toEqual([urgeEvent]);
  });
});

describe("appendDistraction", () => {
  test("sorts the new item last, also after removals", () => {
    const items = [
      { id: "tea", text: "Make tea", order: 9 },
      { id: "walk", text: "Take a walk", order: 4 },
    ];
    const sortedItems = sortDistractions(appendDistraction(items, { id: "read", text: "Read" }));
    expect(sortedItems.map(({ id }) => id)).toEqual(["walk", "tea", "read"]);
  });

  test("starts an empty list at order 0", () => {
    const item = { id: "read", text: "Read" };
    expect(appendDistraction([], item)).toEqual([{ ...item, order: 0 }]);
  });
});
