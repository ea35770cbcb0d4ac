import "@expo/metro-runtime";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { AppRoot } from "../AppRoot";
import { deviceClock } from "../services/clock";
import { deviceHaptics } from "../services/haptics";
import { readEntitlement } from "../storage/readCollections";
import { createAdjustableClock } from "./adjustableClock";
import { DevMenu } from "./DevMenu";
import { createFakeBilling } from "./fakeBilling";

// Each branch loads its own modules, because they throw on import on the other platform.
function createPlatformServices() {
  if (Platform.OS === "web") {
    return require("./browser/services").createBrowserServices();
  } else {
    return {
      connectivity: require("../services/connectivity").createConnectivity(),
      files: require("../services/files").deviceFiles,
      haptics: deviceHaptics,
      storage: AsyncStorage,
      DatePicker: require("../services/NativeDatePicker").NativeDatePicker,
    };
  }
}

const platformServices = createPlatformServices();
const clock = createAdjustableClock(deviceClock);
const billing = createFakeBilling({
  clock,
  loadInitialEntitlement: () => readEntitlement(platformServices.storage),
});
const services = { ...platformServices, billing, clock };

registerRootComponent(() => (
  <AppRoot services={services}>
    <DevMenu />
  </AppRoot>
));
