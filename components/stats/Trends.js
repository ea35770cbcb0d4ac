import { useState } from "react";
import { useIsPremium } from "../../context/useIsPremium";
import { useTrends } from "../../hooks/useTrends";
import { LockedState } from "../paywall/LockedState";
import { Chip, Row } from "../ui";
import { CheckInEmptyState } from "./CheckInEmptyState";
import { LineChartCard } from "./LineChartCard";
import { PatternsCard } from "./PatternsCard";
import { TriggersCard } from "./TriggersCard";
import { UrgeCounts } from "./UrgeCounts";

const DAY_COUNTS = [7, 30, 90];

function TrendCards({ dayCount }) {
  const { days, checkIns, triggers, highestUrgeTrigger, highestUrgeWeekday, urgeCounts } =
    useTrends(dayCount);
  return (
    <>
      {checkIns.length === 0 ? (
        <CheckInEmptyState
          icon="chartLine"
          title={`No check-ins in these ${dayCount} days`}
          message="Your mood, your urges and what sets them off will be drawn here as you check in."
        />
      ) : (
        <>
          <LineChartCard field="mood" days={days} checkIns={checkIns} />
          <LineChartCard field="urge" days={days} checkIns={checkIns} />
          <TriggersCard triggers={triggers} />
          <PatternsCard trigger={highestUrgeTrigger} weekday={highestUrgeWeekday} />
        </>
      )}
      <UrgeCounts {...urgeCounts} />
    </>
  );
}

export function Trends() {
  const [selectedDayCount, setSelectedDayCount] = useState(DAY_COUNTS[0]);
  if (!useIsPremium()) return <LockedState feature="trends" />;
  return (
    <>
      <Row role="radiogroup" aria-label="Date range" wrap gap="sm">
        {DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            role="radio"
            label={`${dayCount} days`}
            testID={`date-range-${dayCount}`}
            selected={dayCount === selectedDayCount}
            onPress={() => setSelectedDayCount(dayCount)}
          />
        ))}
      </Row>
      <TrendCards dayCount={selectedDayCount} />
    </>
  );
}
