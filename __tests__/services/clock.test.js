import { Platform, Settings } from "react-native";
import { deviceClock } from "../../services/clock";
import { getRegion } from "../../utils/locale";

jest.mock("react-native/Libraries/Settings/Settings", () => ({ default: { get: jest.fn() } }));

function readSettings({ locale, timeZone = "UTC", appleLocale }) {
  Settings.get.mockReturnValue(appleLocale);
  jest
    .spyOn(Intl.DateTimeFormat.prototype, "resolvedOptions")
    .mockReturnValueOnce({ locale, timeZone });
  return deviceClock.getRegionalSettings();
}

test("each call reads the current time zone", () => {
  readSettings({ locale: "en-NZ", timeZone: "Pacific/Auckland" });
  expect(readSettings({ locale: "en-NZ", timeZone: "Pacific/Honolulu" }).timeZone).toBe(
    "Pacific/Honolulu",
  );
});

test("a locale without a region override is unchanged", () => {
  expect(readSettings({ locale: "en-US", appleLocale: "en_US" }).locale).toBe("en-US");
});

test("the region override applies on iOS only", () => {
  const { locale } = readSettings({ locale: "en-US", appleLocale: "en_US@rg=gbzzzz" });
  expect(getRegion(locale)).toBe(Platform.select({ ios: "GB", android: "US" }));
});
