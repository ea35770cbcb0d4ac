import { act } from "expo-router/testing-library";
import { appStateListeners, backPressListeners } from "./nativeMocks";
import { advanceTime } from "./renderApp";

export async function setAppState(appState) {
  act(() => appStateListeners.forEach((listener) => listener(appState)));
  await advanceTime();
}

/** Moves the app to the background, and back to the foreground at `now`. */
export async function resumeApp(now = Date.now()) {
  await setAppState("background");
  jest.setSystemTime(new Date(now));
  await setAppState("active");
}

/** Calls the listeners as Android does: newest first, until one returns true. */
export async function pressAndroidBack() {
  act(() => {
    [...backPressListeners].reverse().some((listener) => listener());
  });
  await advanceTime();
}
