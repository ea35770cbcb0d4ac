import datePickerPackage from "react-native-date-picker/package.json";

// With a modulesProvider entry, react-native-date-picker 5.0.13 crashes the iOS app at launch.
test("the installed date picker declares an iOS componentProvider and no modulesProvider", () => {
  expect(datePickerPackage.codegenConfig.ios).toEqual({
    componentProvider: { RNDatePicker: "RNDatePicker" },
  });
});
