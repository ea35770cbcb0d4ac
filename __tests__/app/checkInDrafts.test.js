import { screen } from "expo-router/testing-library";
import { buildData, buildStoredValues } from "../../test/builders";
import { setAppState } from "../../test/deviceEvents";
import { createFakeStorage } from "../../test/fakeStorage";
import { readStoredCollection, relaunchApp, renderApp, renderFreeApp } from "../../test/renderApp";
import { fillField, pressButtons, pressControl, queryButton } from "../../test/userActions";

const NOTE_LABEL = "One thing you’re grateful for";

/** Relaunches on a copy of the storage, because a terminated app runs no unmount effects. */
async function terminateInBackground(storage) {
  await setAppState("background");
  return relaunchApp(createFakeStorage(Object.fromEntries(storage.values)));
}

async function terminateWhileWriting(note) {
  const { storage } = await renderFreeApp("/check-in");
  await pressControl("radio", "Good");
  await fillField(NOTE_LABEL, note);
  return terminateInBackground(storage);
}

test.each([
  ["a note", "Half a thought"],
  ["an oversized note", "x".repeat(600)],
])("%s survives termination in the background", async (_, note) => {
  await terminateWhileWriting(note);
  await pressButtons("Finish your check-in, Today");

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(note);
  expect(screen.getByRole("radio", { name: "Good" })).toBeChecked();
});

test("a restored draft shows its typed trigger", async () => {
  const { storage } = await renderFreeApp("/check-in");
  await pressButtons("Your own");
  await fillField("Your own trigger", "Payd");
  await terminateInBackground(storage);
  await pressButtons("Finish your check-in, Today");

  expect(screen.getByLabelText("Your own trigger")).toHaveDisplayValue("Payd");
});

test("a draft is not a journal entry", async () => {
  const { storage } = await terminateWhileWriting("Half a thought");
  expect(readStoredCollection(storage, "checkIns")).toEqual([]);
});

test.each([
  ["saving", ["Save check-in"]],
  ["discarding", ["Close", "Discard changes"]],
])("%s a restored draft removes it", async (_, buttonNames) => {
  const { storage } = await terminateWhileWriting("Half a thought");
  await pressButtons("Finish your check-in, Today", ...buttonNames);

  expect(readStoredCollection(storage, "checkInDrafts")).toEqual([]);
  expect(queryButton(/Finish your check-in/)).toBeNull();
});

test("an untouched check-in stores no draft", async () => {
  const { storage } = await renderFreeApp("/check-in");
  await setAppState("background");
  expect(readStoredCollection(storage, "checkInDrafts")).toBeUndefined();
});

test("a damaged draft does not block the app", async () => {
  const values = { ...buildStoredValues(buildData()), "morrow:checkInDrafts": "{" };
  await renderApp({ storage: createFakeStorage(values) });
  expect(screen.getByTestId("counter-days")).toHaveTextContent("10");
});
