import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { createStore, useStore } from "zustand";
import { SECOND_MS } from "../constants/time";
import { formatDateKey } from "../utils/dateKeys";
import { createFormatter } from "../utils/formatter";
import { useServices } from "./ServicesContext";

const TimeContext = createContext(null);

function readTime(clock, { locale, timeZone }) {
  const now = clock.getNow();
  return { now, locale, timeZone, todayKey: formatDateKey(now, timeZone) };
}

/** Updates `timeStore` on each whole second in the foreground. Returns a function that stops it. */
function startTicking(timeStore, clock) {
  let timeoutId;

  function runTick(regionalSettings) {
    const time = readTime(clock, regionalSettings);
    timeStore.setState({ ...time, isForeground: true });
    timeoutId = setTimeout(() => runTick(regionalSettings), SECOND_MS - (time.now % SECOND_MS));
  }

  const subscription = AppState.addEventListener("change", (appState) => {
    clearTimeout(timeoutId);
    if (appState === "background") timeStore.setState({ isForeground: false });
    else runTick(clock.getRegionalSettings());
  });
  runTick(timeStore.getState());

  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

export function TimeProvider({ children }) {
  const { clock } = useServices();
  const [timeStore] = useState(() =>
    createStore(() => ({ ...readTime(clock, clock.getRegionalSettings()), isForeground: true })),
  );
  useEffect(() => startTicking(timeStore, clock), [timeStore, clock]);

  const locale = useStore(timeStore, (time) => time.locale);
  const timeZone = useStore(timeStore, (time) => time.timeZone);
  const todayKey = useStore(timeStore, (time) => time.todayKey);
  const value = useMemo(() => {
    const localSettings = { locale, timeZone, todayKey };
    return { timeStore, localSettings, formatter: createFormatter(localSettings) };
  }, [timeStore, locale, timeZone, todayKey]);

  return <TimeContext value={value}>{children}</TimeContext>;
}

/** Re-renders the caller only when `selectValue(now)` changes. It must return a primitive. */
export function useTimeValue(selectValue) {
  return useStore(useContext(TimeContext).timeStore, ({ now }) => selectValue(now));
}

export function useIsForeground() {
  return useStore(useContext(TimeContext).timeStore, ({ isForeground }) => isForeground);
}

/** Returns `{ locale, timeZone, todayKey }`. */
export function useLocalSettings() {
  return useContext(TimeContext).localSettings;
}

export function useFormatter() {
  return useContext(TimeContext).formatter;
}
