import { Platform, Settings } from "react-native";

// Hermes drops iOS's region override: "en_US@rg=gbzzzz" resolves to "en-US".
function appendRegionOverride(locale) {
  const override = Platform.OS === "ios" && Settings.get("AppleLocale")?.match(/rg=(\w+)/)?.[1];
  return override ? `${locale.split("-u-")[0]}-u-rg-${override}` : locale;
}

// Hermes' Date keeps the launch offset after the zone changes; a new formatter does not.
export const deviceClock = {
  getNow: () => Date.now(),
  getRegionalSettings() {
    const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return { locale: appendRegionOverride(locale), timeZone };
  },
};
