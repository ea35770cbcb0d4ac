import { execFileSync } from "node:child_process";
import path from "node:path";

const PROJECT_ROOT = path.join(__dirname, "../..");

function runJsonCommand(executable, args) {
  const output = execFileSync(process.execPath, [require.resolve(executable), ...args, "--json"], {
    cwd: PROJECT_ROOT,
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1" },
  });
  return JSON.parse(output);
}

/** Runs the config plugins in memory and returns the config and the parsed native files. */
export function introspectConfig() {
  const config = runJsonCommand("expo/bin/cli", ["config", "--type", "introspect"]);
  const { android, ios } = config._internal.modResults;
  return {
    config,
    androidManifest: android.manifest.manifest,
    gradleProperties: android.gradleProperties,
    infoPlist: ios.infoPlist,
  };
}

/** Returns the Gradle project directory of every autolinked Expo and React Native library. */
export function listAndroidLibraryDirectories() {
  const runAutolinking = (command) =>
    runJsonCommand("expo/bin/autolinking", [command, "--platform", "android"]);
  const expoProjects = runAutolinking("resolve").modules.flatMap(({ projects }) => projects);
  const reactNativeProjects = Object.values(runAutolinking("react-native-config").dependencies).map(
    ({ platforms }) => platforms.android,
  );
  return [...expoProjects, ...reactNativeProjects].map(({ sourceDir }) => sourceDir);
}
