import AsyncStorage from "@react-native-async-storage/async-storage";
import { TextInput } from "react-native";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { browserFiles } from "./files";
import { preserveCoveredJournalLayout } from "./journalLayout";

const silentHaptics = { playSelection() {}, playPulse() {}, playSuccess() {} };

export function createBrowserServices() {
  // react-native-web has only the older name of this function.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  preserveCoveredJournalLayout();

  return {
    connectivity: { isOffline: async () => !navigator.onLine },
    files: browserFiles,
    haptics: silentHaptics,
    storage: AsyncStorage,
    DatePicker: BrowserDatePicker,
  };
}
