import { View } from "react-native";
import { createFakeBilling } from "../dev/fakeBilling";

/** Fire its "change" event with an instant to pick a date or time. */
function TestDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

/** Stand-ins on Jest's clock. Mutate `regionalSettings` to change the device's settings. */
export function createTestServices({ storage, entitlement = null, regionalSettings }) {
  const clock = { getNow: () => Date.now(), getRegionalSettings: () => ({ ...regionalSettings }) };
  return {
    billing: createFakeBilling({
      clock,
      delayMs: 0,
      loadInitialEntitlement: async () => entitlement,
    }),
    clock,
    connectivity: { isOffline: jest.fn(async () => false) },
    files: {
      shareFile: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
      removeSharedFiles: jest.fn(async () => {}),
    },
    haptics: { playSelection: jest.fn(), playPulse: jest.fn(), playSuccess: jest.fn() },
    storage,
    DatePicker: jest.fn(TestDatePicker),
  };
}
