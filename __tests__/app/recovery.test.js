import { screen } from "expo-router/testing-library";
import { serializeBackup } from "../../storage/backup";
import {
  buildData,
  buildEntitlement,
  buildStoredValues,
  buildStreaks,
  getTimestampDaysAgo,
  NOW,
} from "../../test/builders";
import { resumeApp } from "../../test/deviceEvents";
import { createFakeStorage } from "../../test/fakeStorage";
import { readStoredCollection, renderApp } from "../../test/renderApp";
import { getButton, pressButtons, pressTabs, queryButton } from "../../test/userActions";
import { deleteAllData, pickFile } from "../../test/userFlows";

const JOURNAL_KEY = "morrow:checkIns";
const TRUNCATED_JSON = '{"schemaVersion":1,"data":[{"gratitude":"Tea';

const READ_FAULTS = {
  "a failed read": (storage) => {
    storage.shouldFailRead = () => true;
  },
  "corrupt JSON": ({ values }) => values.set(JOURNAL_KEY, TRUNCATED_JSON),
  "a wrong shape": ({ values }) => values.set("morrow:profile", '{"schemaVersion":1,"data":[]}'),
  "a newer schemaVersion": ({ values }) => values.set(JOURNAL_KEY, '{"schemaVersion":2,"data":[]}'),
  "an absent collection": ({ values }) => values.delete(JOURNAL_KEY),
  "an absent profile": ({ values }) => values.delete("morrow:profile"),
};

function createFaultyStorage(faultName) {
  const storage = createFakeStorage(buildStoredValues(buildData()));
  READ_FAULTS[faultName](storage);
  return storage;
}

async function renderFailedRetry(faultName) {
  const services = await renderApp({ storage: createFaultyStorage(faultName) });
  await pressButtons("Try again");
  return services;
}

test.each(Object.keys(READ_FAULTS))(
  "%s shows the retry card and writes nothing",
  async (faultName) => {
    const storage = createFaultyStorage(faultName);
    const writeSpies = [jest.spyOn(storage, "setItem"), jest.spyOn(storage, "removeItem")];
    await renderApp({ storage, storeEntitlement: buildEntitlement() });
    await pressButtons("Try again");
    await resumeApp();

    expect(screen.getByTestId("storage-retry")).toBeOnTheScreen();
    expect(
      screen.queryByTestId("onboarding", { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
    for (const spy of writeSpies) expect(spy).not.toHaveBeenCalled();
  },
);

test("a link to onboarding opens the retry card instead", async () => {
  await renderApp({ storage: createFaultyStorage("a failed read"), path: "/onboarding" });
  expect(screen.getByTestId("storage-retry")).toBeOnTheScreen();
});

test("a successful retry opens Home", async () => {
  const { storage } = await renderFailedRetry("a failed read");
  storage.shouldFailRead = () => false;
  await pressButtons("Try again");
  expect(screen.getByTestId("counter-days")).toHaveTextContent("10");
});

describe("after a failed retry", () => {
  test("the stored text can be shared", async () => {
    const { files } = await renderFailedRetry("corrupt JSON");
    await pressButtons("Share a copy of the stored text");

    const [{ text }] = files.shareFile.mock.lastCall;
    expect(JSON.parse(text)[JOURNAL_KEY]).toBe(TRUNCATED_JSON);
  });

  test("a damaged journal can be moved to another key, and the counter continues", async () => {
    const { storage } = await renderFailedRetry("corrupt JSON");
    await pressButtons("Carry on with the rest", "Set aside and continue");

    expect(screen.getByTestId("counter-days")).toHaveTextContent("10");
    expect(readStoredCollection(storage, "checkIns")).toEqual([]);
    expect([...storage.values.values()]).toContain(TRUNCATED_JSON);
  });

  test("quarantined text can still be shared from Settings", async () => {
    const { files } = await renderFailedRetry("corrupt JSON");
    await pressButtons("Carry on with the rest", "Set aside and continue");
    await pressTabs("Settings");
    await pressButtons("Share a copy of the stored text");

    const [{ text }] = files.shareFile.mock.lastCall;
    expect(Object.values(JSON.parse(text))).toContain(TRUNCATED_JSON);
  });

  test("a damaged profile cannot be set aside", async () => {
    await renderFailedRetry("a wrong shape");
    expect(getButton("Import a backup")).toBeOnTheScreen();
    expect(queryButton("Carry on with the rest")).not.toBeOnTheScreen();
  });

  test("a backup can be imported", async () => {
    const { files } = await renderFailedRetry("a wrong shape");
    const backupData = buildData({ streaks: buildStreaks(getTimestampDaysAgo(40)) });
    await pressButtons("Import a backup");
    await pickFile(files, serializeBackup(backupData, NOW));
    await pressButtons("Import this backup", "Go to Home");
    expect(screen.getByTestId("counter-days")).toHaveTextContent("40");
  });

  test("all data can be deleted", async () => {
    const { storage } = await renderFailedRetry("corrupt JSON");
    await deleteAllData();

    expect(getButton("Let’s begin")).toBeOnTheScreen();
    expect(storage.values.size).toBe(0);
  });
});
