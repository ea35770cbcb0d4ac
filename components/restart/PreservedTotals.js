import { useFigures } from "../../hooks/useFigures";
import { TotalsCard } from "./TotalsCard";

export function PreservedTotals({ streaks }) {
  const figures = useFigures(streaks);
  return (
    <TotalsCard
      totals={[
        { label: "total days", getText: figures.formatTotalDays },
        { label: "longest streak", getText: figures.formatLongestDays },
        { label: "saved", getText: figures.formatTotalMoney },
      ]}
    />
  );
}
