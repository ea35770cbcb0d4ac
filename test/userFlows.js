import { screen } from "expo-router/testing-library";
import { advanceTime } from "./renderApp";
import { fillField, pickInstant, pressButtons, pressControl } from "./userActions";

/** Goes from the welcome screen to Home, with 4 drinks a day at 5.00 and 150 kcal. */
export async function submitOnboarding(startTimestamp) {
  await pressButtons("Let’s begin");
  await pickInstant("Date, Today", startTimestamp);
  await pressButtons("Continue");
  await fillField("Drinks per day", "4");
  await fillField("Cost per drink", "5.00");
  await fillField("Calories per drink", "150");
  await pressButtons("Continue", "Continue");
  await pressControl("checkbox", /not medical advice/);
  await pressButtons("Start my counter");
}

export async function saveCheckIn(moodName) {
  await pressControl("radio", moodName);
  await pressButtons("Save check-in");
}

/** Advances from the breathing step to "Did the urge pass?", given at most one reason. */
export function completeUrgeSteps() {
  return pressUrgeButtons("Skip breathing", "Continue", "Continue", "Continue");
}

/** On the import screen, picks a file whose content is `text` from the `files` service. */
export function pickFile(files, text, size = text.length) {
  files.pickFile.mockResolvedValueOnce({ size, readText: async () => text });
  return pressButtons("Choose a file");
}

export async function deleteAllData() {
  await pressButtons("Delete all data");
  await fillField("Type DELETE to confirm", "DELETE");
  await pressButtons("Delete everything");
}

/** Advances past the delay before a celebration. Resolves to its dialog, even if covered, or null. */
export async function waitForCelebration() {
  await advanceTime(1000);
  return screen.queryByTestId("celebration-dialog", { includeHiddenElements: true });
}

/** Waits before each press, because the urge flow ignores the second tap of a double tap. */
export async function pressUrgeButtons(...names) {
  for (const name of names) {
    await advanceTime(400);
    await pressButtons(name);
  }
}
