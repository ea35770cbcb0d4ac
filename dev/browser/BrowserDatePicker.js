import dayjs from "dayjs";
import { useEffect, useRef } from "react";
import { layout, radius, typography } from "../../design";

const FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };

/** The browser's date or time input, with the props of NativeDatePicker. */
export function BrowserDatePicker({ mode, value, minimum, maximum, theme, onChange }) {
  const inputRef = useRef(null);
  const formatValue = (instant) => instant && dayjs(instant).format(FORMATS[mode]);
  const formattedValue = formatValue(value);

  // The input is uncontrolled, so that a half-typed year is not overwritten.
  useEffect(() => {
    if (inputRef.current.value !== formattedValue) inputRef.current.value = formattedValue;
  }, [formattedValue]);

  function handleChange({ target }) {
    const { date, time } = {
      date: dayjs(value).format(FORMATS.date),
      time: dayjs(value).format(FORMATS.time),
      [mode]: target.value,
    };
    const picked = new Date(`${date}T${time}`);
    if (picked.getFullYear() >= 1000) onChange(picked.getTime());
  }

  return (
    <input
      ref={inputRef}
      type={mode}
      aria-label={`Choose a ${mode}`}
      min={formatValue(minimum)}
      max={formatValue(maximum)}
      onChange={handleChange}
      style={{
        ...typography.field,
        boxSizing: "border-box",
        width: "100%",
        minHeight: layout.fieldHeight,
        padding: "0 14px",
        border: "none",
        borderRadius: radius.lg,
        background: theme.colors.surfaceMuted,
        color: theme.colors.text,
        colorScheme: theme.isDark ? "dark" : "light",
        outlineColor: theme.colors.accent,
      }}
    />
  );
}
