import { DAY_MS, HOUR_MS, MINUTE_MS } from "../constants/time";
import { getFractionDigits } from "./currency";
import { addDays, formatDateKey, getYear } from "./dateKeys";
import { getDateTimeFormat, getNumberFormat } from "./locale";
import { calculateMoneySaved } from "./savings";
import { pluralizeNoun } from "./text";

const DATE_STYLES = {
  short: { day: "numeric", month: "short" },
  shortWithYear: { day: "numeric", month: "short", year: "numeric" },
  long: { day: "numeric", month: "long" },
  longWithYear: { day: "numeric", month: "long", year: "numeric" },
  full: { weekday: "long", day: "numeric", month: "long" },
  fullWithYear: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  entry: { weekday: "long", day: "numeric", month: "short" },
  month: { month: "short" },
  monthWithYear: { month: "long", year: "numeric" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
  narrowWeekday: { weekday: "narrow" },
};

/** Returns the display functions for one locale, time zone and current date. */
export function createFormatter({ locale, timeZone, todayKey }) {
  const yesterdayKey = addDays(todayKey, -1);

  function formatNumber(value) {
    return getNumberFormat(locale).format(value);
  }

  function formatAverage(value) {
    return getNumberFormat(locale, { minimumFractionDigits: 1 }).format(value);
  }

  function formatCount(count, noun) {
    return `${formatNumber(count)} ${pluralizeNoun(count, noun)}`;
  }

  function formatMoney(amount, currency) {
    const digits = getFractionDigits(currency);
    return getNumberFormat(locale, {
      style: "currency",
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }).format(amount);
  }

  function formatSavings(durationMs, baseline) {
    return formatMoney(calculateMoneySaved(durationMs, baseline), baseline.currency);
  }

  /** Uses the largest unit that `durationMs` fills. Pass Math.ceil for time that remains. */
  function formatDuration(durationMs, roundCount = Math.floor) {
    const minutes = roundCount(durationMs / MINUTE_MS);
    if (minutes < 60) return formatCount(minutes, "minute");
    const hours = roundCount(durationMs / HOUR_MS);
    if (hours < 24) return formatCount(hours, "hour");
    return formatCount(roundCount(durationMs / DAY_MS), "day");
  }

  function formatDate(dateKey, style) {
    // Date keys and the month grid are Gregorian, whatever calendar the locale prefers.
    const options = { ...DATE_STYLES[style], timeZone: "UTC", calendar: "gregory" };
    return getDateTimeFormat(locale, options).format(Date.parse(dateKey));
  }

  /** `style` is "short", "long" or "full". A date outside the current year shows its year. */
  function formatDay(dateKey, style) {
    return formatDate(dateKey, getYear(dateKey) === getYear(todayKey) ? style : `${style}WithYear`);
  }

  /** `instant` is epoch milliseconds or an ISO timestamp. */
  function getLocalDate(instant) {
    return formatDateKey(new Date(instant), timeZone);
  }

  function formatLocalDate(instant) {
    return formatDate(getLocalDate(instant), "shortWithYear");
  }

  function formatTime(instant) {
    const options = { hour: "numeric", minute: "2-digit", timeZone };
    return getDateTimeFormat(locale, options).format(new Date(instant));
  }

  function formatDateTime(instant) {
    return `${formatDay(getLocalDate(instant), "short")}, ${formatTime(instant)}`;
  }

  function getRelativeDayName(dateKey) {
    if (dateKey === todayKey) return "Today";
    return dateKey === yesterdayKey ? "Yesterday" : null;
  }

  return {
    formatAverage,
    formatCount,
    formatDate,
    formatDateTime,
    formatDay,
    formatDuration,
    formatLocalDate,
    formatMoney,
    formatNumber,
    formatSavings,
    formatTime,
    getLocalDate,
    getRelativeDayName,
  };
}
