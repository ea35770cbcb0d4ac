import { useDeferredValue, useMemo } from "react";
import { useCollection } from "../context/DataContext";
import { buildJournalRows, searchCheckIns, sortNewestFirst } from "../utils/journal";

export function useJournalRows(query) {
  const checkIns = useCollection("checkIns");
  // Typing stays responsive while a long journal is searched.
  const deferredQuery = useDeferredValue(query);
  const sortedCheckIns = useMemo(() => sortNewestFirst(checkIns), [checkIns]);
  return useMemo(
    () => buildJournalRows(searchCheckIns(sortedCheckIns, deferredQuery)),
    [sortedCheckIns, deferredQuery],
  );
}
