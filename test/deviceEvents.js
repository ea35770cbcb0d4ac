import { act, fireEvent, screen } from "expo-router/testing-library";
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

/** iOS cancels the swipe on a screen with `preventNativeDismiss`, and reports the cancellation. */
export async function swipeBackOnGuardedScreen() {
  const guardedScreen = screen.UNSAFE_getByProps({ preventNativeDismiss: true });
  fireEvent(guardedScreen, "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
  await advanceTime();
}
