import { parseBackup, serializeBackup } from "../../storage/backup";
import { upsertCheckIn } from "../../utils/checkIns";
import { createInitialData } from "../../utils/initialData";
import { restartStreak, undoRestart } from "../../utils/streakUpdates";
import {
  BASELINE,
  buildCheckIn,
  buildData,
  buildEntitlement,
  buildProfile,
  buildStreaks,
  getTimestampDaysAgo,
  NOW,
} from "../builders";
import { buildFullLengthCheckIns, TWO_CHUNK_CHECK_IN_COUNT } from "./largeData";
import { buildReadyState, EMPTY_STORE_STATE } from "./launch";

const DATA = buildData({
  streaks: buildStreaks(getTimestampDaysAgo(30), getTimestampDaysAgo(10)),
  checkIns: [buildCheckIn("2026-05-19")],
  entitlement: buildEntitlement(),
});
const CHUNKED_CHECK_INS = buildFullLengthCheckIns(TWO_CHUNK_CHECK_IN_COUNT);
const CHUNKED_DATA = { ...DATA, checkIns: CHUNKED_CHECK_INS };
const NEW_CHECK_IN = buildCheckIn("2026-05-20");
const RESTART = {
  streakId: "streak-2",
  newStreakId: "new",
  slipInstant: NOW,
  reason: "",
  now: NOW,
};

function addCheckIn({ checkIns }) {
  return { checkIns: upsertCheckIn(checkIns, NEW_CHECK_IN) };
}

function createOnboardingScenario() {
  const data = createInitialData({ baseline: BASELINE, reasons: [], startInstant: NOW, now: NOW });
  return {
    previousState: EMPTY_STORE_STATE,
    nextState: buildReadyState(data),
    runAction: (store) => store.replaceAll(data),
  };
}

function createUpdateScenario(data, getChanges) {
  return {
    previousState: buildReadyState(data),
    nextState: buildReadyState({ ...data, ...getChanges(data) }),
    runAction: (store) => store.update(getChanges),
  };
}

function createImportScenario(checkIns) {
  const importedData = buildData({ profile: buildProfile({ currency: "EUR" }), checkIns });
  const { collections } = parseBackup(serializeBackup(importedData, NOW));
  return {
    previousState: buildReadyState(DATA),
    nextState: buildReadyState({ ...importedData, entitlement: DATA.entitlement }),
    runAction: (store) => store.replaceAll(collections),
  };
}

/** Each way in which the app writes, as `{ previousState, nextState, runAction }`, by name. */
export const WRITE_SCENARIOS = {
  onboarding: createOnboardingScenario(),
  // Without recorded unlocks, a restart changes two collections.
  "a restart": createUpdateScenario({ ...DATA, milestoneUnlocks: [] }, (data) =>
    restartStreak(data, RESTART),
  ),
  "an undo": createUpdateScenario(DATA, (data) => undoRestart(data, { streakId: "streak-2" })),
  "a check-in": createUpdateScenario(DATA, addCheckIn),
  "a chunked write": createUpdateScenario(CHUNKED_DATA, addCheckIn),
  "an import": createImportScenario([buildCheckIn("2025-01-01")]),
  "a chunked import": createImportScenario(CHUNKED_CHECK_INS),
  "Delete all": {
    previousState: buildReadyState(CHUNKED_DATA),
    nextState: EMPTY_STORE_STATE,
    runAction: (store) => store.deleteAll(),
  },
};
