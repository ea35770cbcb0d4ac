import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { BackgroundTasks } from "../components/shell/BackgroundTasks";
import { RootStack } from "../components/shell/RootStack";
import { SystemBars } from "../components/shell/SystemBars";
import { Toast } from "../components/ui";

export { CrashScreen as ErrorBoundary } from "../components/shell/CrashScreen";

export default function AppLayout() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SystemBars />
      <BackgroundTasks />
      <RootStack />
      <Toast />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
