import { render } from "@testing-library/react-native";
import DatePicker from "react-native-date-picker";
import { palettes } from "../../design/palettes";
import { NativeDatePicker } from "../../services/NativeDatePicker";
import { NOW } from "../../test/builders";

jest.mock("react-native-date-picker", () => jest.fn(() => null));

/** Returns the props that the library's picker receives. */
function renderPicker(props) {
  const theme = { colors: palettes.warm, isDark: false };
  render(<NativeDatePicker mode="date" value={NOW} theme={theme} {...props} />);
  return DatePicker.mock.lastCall[0];
}

test("passes the value and its bounds as dates", () => {
  expect(renderPicker({ minimum: 0, maximum: NOW })).toMatchObject({
    mode: "date",
    date: new Date(NOW),
    minimumDate: new Date(0),
    maximumDate: new Date(NOW),
  });
});

test("passes no bounds when it has none", () => {
  const { minimumDate, maximumDate } = renderPicker({ mode: "time" });
  expect(minimumDate).toBeUndefined();
  expect(maximumDate).toBeUndefined();
});

test("is inline, because the modal mode can crash", () => {
  expect(renderPicker().modal).toBeUndefined();
});

test("reports a picked date as epoch milliseconds", () => {
  const onChange = jest.fn();
  renderPicker({ onChange }).onDateChange(new Date(NOW - 60_000));
  expect(onChange).toHaveBeenCalledWith(NOW - 60_000);
});

test.each([
  ["light", { colors: palettes.warm, isDark: false }],
  ["dark", { colors: palettes.forest, isDark: true }],
])("follows a %s theme", (expectedTheme, theme) => {
  expect(renderPicker({ theme })).toMatchObject({
    theme: expectedTheme,
    dividerColor: theme.colors.accent,
  });
});
