import * as Haptics from "expo-haptics";
import { deviceHaptics } from "../../services/haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

describe.each([
  ["playSelection", Haptics.selectionAsync, []],
  ["playPulse", Haptics.impactAsync, ["soft"]],
  ["playSuccess", Haptics.notificationAsync, ["success"]],
])("%s", (methodName, nativeFunction, expectedArguments) => {
  test("requests its feedback", () => {
    deviceHaptics[methodName]();
    expect(nativeFunction.mock.calls).toEqual([expectedArguments]);
  });

  test("handles the rejection of a device without a vibration motor", async () => {
    const rejection = Promise.reject(new Error("Haptics are unavailable"));
    const catchSpy = jest.spyOn(rejection, "catch");
    nativeFunction.mockReturnValueOnce(rejection);
    deviceHaptics[methodName]();
    await expect(catchSpy.mock.results[0].value).resolves.toBeUndefined();
  });
});
