import packageJson from "../../package.json";
import { introspectConfig } from "./expoCli";

const { config, androidManifest, gradleProperties, infoPlist } = introspectConfig();

test("disables the router's sitemap route", () => {
  expect(config.extra.router.sitemap).toBe(false);
});

describe("Android", () => {
  test("disables Auto Backup", () => {
    expect(androidManifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("raises the AsyncStorage database limit to 128 MB", () => {
    expect(gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "128",
    });
  });
});

describe("iOS", () => {
  test("takes the version from package.json", () => {
    expect(infoPlist.CFBundleShortVersionString).toBe(packageJson.version);
  });

  test("allows mixed localizations, so that Intl follows the device's language", () => {
    expect(infoPlist.CFBundleAllowMixedLocalizations).toBe(true);
  });

  test("follows the system's light or dark appearance", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  });

  test("declares no non-exempt encryption", () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test("declares only the permission that expo-dev-launcher strips from release builds", () => {
    const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(permissionKeys).toEqual(["NSLocalNetworkUsageDescription"]);
  });
});
