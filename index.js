import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { AppRoot } from "./AppRoot";
import { createStoreBilling } from "./services/billing";
import { deviceClock } from "./services/clock";
import { createConnectivity } from "./services/connectivity";
import { deviceFiles } from "./services/files";
import { deviceHaptics } from "./services/haptics";
import { NativeDatePicker } from "./services/NativeDatePicker";

const connectivity = createConnectivity();

const services = {
  billing: createStoreBilling({ clock: deviceClock, connectivity }),
  clock: deviceClock,
  connectivity,
  files: deviceFiles,
  haptics: deviceHaptics,
  storage: AsyncStorage,
  DatePicker: NativeDatePicker,
};

registerRootComponent(() => <AppRoot services={services} />);
