import { createContext, useContext, useMemo, useState } from "react";

const RecentRestartContext = createContext(null);

export function RecentRestartProvider({ children }) {
  const [recentRestart, setRecentRestart] = useState(null);
  const value = useMemo(() => ({ recentRestart, setRecentRestart }), [recentRestart]);
  return <RecentRestartContext value={value}>{children}</RecentRestartContext>;
}

/** `recentRestart` is `{ streakId, isBackdated }` for a restart since launch, or null. */
export function useRecentRestart() {
  return useContext(RecentRestartContext);
}
