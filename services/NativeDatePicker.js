import DatePicker from "react-native-date-picker";

function createOptionalDate(instant) {
  return instant === undefined ? undefined : new Date(instant);
}

/** The inline wheel picker. `mode` is "date" or "time"; instants are epoch milliseconds. */
export function NativeDatePicker({ mode, value, minimum, maximum, theme, onChange }) {
  return (
    <DatePicker
      mode={mode}
      date={new Date(value)}
      minimumDate={createOptionalDate(minimum)}
      maximumDate={createOptionalDate(maximum)}
      theme={theme.isDark ? "dark" : "light"}
      dividerColor={theme.colors.accent}
      onDateChange={(date) => onChange(date.getTime())}
    />
  );
}
