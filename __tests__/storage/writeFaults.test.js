import { isDeepStrictEqual } from "node:util";
import { buildCheckIn, buildData } from "../../test/builders";
import { createFakeStorage } from "../../test/fakeStorage";
import { injectWriteFault, WRITE_FAULTS } from "../../test/storage/faults";
import { getStoredValues, launchStore, readStateAfterRelaunch } from "../../test/storage/launch";
import { WRITE_SCENARIOS } from "../../test/storage/writeScenarios";

const { processKill } = WRITE_FAULTS;

async function createStoredValues({ status, data }) {
  const storage = createFakeStorage();
  const store = await launchStore(storage);
  if (status === "ready") {
    const { entitlement, ...collections } = data;
    await store.replaceAll(collections);
    await store.update(() => ({ entitlement }));
  }
  return getStoredValues(storage);
}

/** Runs `runAction` on a copy of `storedValues` once for each of its writes, with `fault` there. */
async function runWithEachFaultIndex({ storedValues, runAction, fault }) {
  const runs = [];
  for (let faultIndex = 0; ; faultIndex++) {
    const storage = createFakeStorage(storedValues);
    const endInjection = injectWriteFault(storage, fault, faultIndex);
    const store = await launchStore(storage);
    const [result] = await Promise.allSettled([runAction(store)]);
    const writeCount = endInjection();
    if (faultIndex >= writeCount) return runs;
    runs.push({
      storage,
      store,
      isSaved: result.status === "fulfilled",
      publishedState: store.state.getState(),
      storageSnapshot: createFakeStorage(getStoredValues(storage)),
    });
  }
}

async function expectLaterWritesToSurvive(storage, store) {
  if (store.state.getState().status === "empty") await store.replaceAll(buildData());
  await store.update(({ streaks }) => ({ streaks: [{ ...streaks.at(-1), id: "later-streak" }] }));
  await store.update(() => ({ checkIns: [buildCheckIn("2026-05-21")] }));

  expect(await readStateAfterRelaunch(storage)).toEqual(store.state.getState());
}

describe.each(Object.entries(WRITE_SCENARIOS))("at each write of %s", (_, scenario) => {
  const { previousState, nextState, runAction } = scenario;
  const runsByFault = {};

  beforeAll(async () => {
    const storedValues = await createStoredValues(previousState);
    for (const [faultName, fault] of Object.entries(WRITE_FAULTS)) {
      runsByFault[faultName] = await runWithEachFaultIndex({ storedValues, runAction, fault });
    }
  });

  beforeEach(() => {
    expect.hasAssertions();
  });

  function classifyState(state) {
    if (isDeepStrictEqual(state, previousState)) return "previous";
    return isDeepStrictEqual(state, nextState) ? "next" : `mixed, with status ${state.status}`;
  }

  test.each(["singleFailure", "processKill"])(
    "%s leaves the complete state that the action reported",
    async (faultName) => {
      const runs = runsByFault[faultName];
      const states = await Promise.all(
        runs.map((run) => readStateAfterRelaunch(run.storageSnapshot)),
      );

      expect(runs[0].isSaved).toBe(false);
      expect(states.map(classifyState)).toEqual(
        runs.map((run) => (run.isSaved ? "next" : "previous")),
      );
    },
  );

  test("persistedRejection leaves the complete previous or next state", async () => {
    for (const { storageSnapshot } of runsByFault.persistedRejection) {
      const state = await readStateAfterRelaunch(storageSnapshot);
      expect(["previous", "next"]).toContain(classifyState(state));
    }
  });

  test("the next state is published only when the action reports success", () => {
    for (const { publishedState, isSaved } of runsByFault.singleFailure) {
      expect(classifyState(publishedState)).toBe(isSaved ? "next" : "previous");
    }
  });

  test.each(["singleFailure", "persistedRejection"])(
    "no replay overwrites a write that follows %s",
    async (faultName) => {
      for (const { storage, store } of runsByFault[faultName]) {
        await expectLaterWritesToSurvive(storage, store);
      }
    },
  );

  test("no replay overwrites a write that follows processKill and a relaunch", async () => {
    for (const { storage } of runsByFault.processKill) {
      await expectLaterWritesToSurvive(storage, await launchStore(storage));
    }
  });
});

test.each(["onboarding", "a restart", "an undo", "an import", "Delete all"])(
  "%s completes although the app is also killed at each write of the replay",
  async (scenarioName) => {
    const { previousState, nextState, runAction } = WRITE_SCENARIOS[scenarioName];
    const killedStorage = createFakeStorage(await createStoredValues(previousState));
    injectWriteFault(killedStorage, processKill, 1);
    await runAction(await launchStore(killedStorage));

    const replays = await runWithEachFaultIndex({
      storedValues: getStoredValues(killedStorage),
      runAction: (store) => store.load(),
      fault: processKill,
    });

    expect(replays.length).toBeGreaterThan(2);
    for (const { storage } of replays) {
      expect(await readStateAfterRelaunch(storage)).toEqual(nextState);
    }
  },
);
