import { AccessibilityInfo, AppState, BackHandler, Linking, useColorScheme } from "react-native";

export const appStateListeners = new Set();
export const backPressListeners = new Set();

function recordListeners(emitter, listeners) {
  jest.spyOn(emitter, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** Clears the preset's React Native mocks, and records listeners so that tests can emit events. */
export function resetNativeMocks({ colorScheme }) {
  recordListeners(AppState, appStateListeners);
  recordListeners(BackHandler, backPressListeners);
  useColorScheme.mockReturnValue(colorScheme);
  AccessibilityInfo.announceForAccessibility.mockClear();
  Linking.openURL.mockReset();
}
