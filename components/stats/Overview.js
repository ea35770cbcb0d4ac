import { useCollection } from "../../context/DataContext";
import { spacing } from "../../design";
import { useFigures } from "../../hooks/useFigures";
import { useContentWidth } from "../../hooks/useGutter";
import { useWindowClass } from "../../hooks/useWindowClass";
import { MetricTile, Row } from "../ui";
import { CalendarCard } from "./CalendarCard";
import { PastStreaks } from "./PastStreaks";

export function Overview() {
  const figures = useFigures(useCollection("streaks"));
  const { isNarrow } = useWindowClass();
  const halfWidth = Math.floor((useContentWidth() - spacing.sm) / 2);
  const tileStyle = { minWidth: halfWidth, paddingRight: spacing.sm };
  const metrics = [
    { testID: "total-days", label: "total days", getText: figures.formatTotalDays },
    { testID: "longest-streak", label: "longest streak", getText: figures.formatLongestDays },
    { testID: "total-money-saved", label: "saved in total", getText: figures.formatTotalMoney },
    {
      testID: "streak-money-saved",
      label: "saved this streak",
      getText: figures.formatActiveMoney,
    },
  ];

  return (
    <>
      <Row wrap gap="sm" align="stretch">
        {metrics.map((metric) => (
          <MetricTile
            key={metric.testID}
            variant={isNarrow ? "quote" : "figure"}
            style={tileStyle}
            {...metric}
          />
        ))}
      </Row>
      <CalendarCard />
      <PastStreaks />
    </>
  );
}
