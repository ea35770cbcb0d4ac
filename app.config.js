const path = require("node:path");

const { version } = require("./package.json");

const APPLICATION_ID = "app.morrow.mobile";
const BACKGROUND_COLOR = "#FFF8F0";

// Paths are absolute because dev/app.config.js loads this config from another project root.
function resolvePath(relativePath) {
  return path.join(__dirname, relativePath);
}

module.exports = {
  name: "Morrow",
  slug: "morrow",
  scheme: "morrow",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  backgroundColor: BACKGROUND_COLOR,
  icon: resolvePath("assets/images/icon.png"),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Hermes takes Intl's default locale from NSLocale.currentLocale. Without this key, iOS
      // replaces that locale's language with the bundle's only localization, English.
      CFBundleAllowMixedLocalizations: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: resolvePath("assets/images/adaptive-icon-foreground.png"),
      backgroundImage: resolvePath("assets/images/adaptive-icon-background.png"),
      monochromeImage: resolvePath("assets/images/adaptive-icon-monochrome.png"),
    },
    // Auto Backup would upload the journal to Google Drive.
    allowBackup: false,
    // The Expo template, expo-file-system and NetInfo declare these; the app uses none of them.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: resolvePath("assets/images/splash-icon.png"),
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [resolvePath("plugins/withAsyncStorageSize.js"), { megabytes: 128 }],
  ],
};
