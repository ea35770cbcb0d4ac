import { useState } from "react";
import { useFormatter } from "../../context/TimeContext";
import { useIsPremium } from "../../context/useIsPremium";
import { spacing } from "../../design";
import { useMonthSelection } from "../../hooks/useCalendar";
import { addMonths, getYear } from "../../utils/dateKeys";
import { LockedState } from "../paywall/LockedState";
import { Card, CircleButton, Icon, Row, ShrinkToFit, Text, Touchable } from "../ui";
import { MonthGrid } from "./MonthGrid";
import { YearHeatmap } from "./YearHeatmap";

function PeriodHeader({ title, unit, hasPrevious, hasNext, onStep, onToggleUnit }) {
  return (
    <Row>
      <CircleButton
        bare
        icon="chevronLeft"
        label={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Touchable
        aria-label={`${title}, show the ${unit === "year" ? "month" : "whole year"}`}
        onPress={onToggleUnit}
        style={{ flex: 1 }}
      >
        <Row gap="xs" justify="center">
          <ShrinkToFit>
            <Text variant="section">{title}</Text>
          </ShrinkToFit>
          <Icon name={unit === "year" ? "chevronUp" : "chevronDown"} size={18} />
        </Row>
      </Touchable>
      <CircleButton
        bare
        icon="chevronRight"
        label={`Next ${unit}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

function YearView({ selection: { monthKey, firstMonthKey, lastMonthKey, selectMonth }, onClose }) {
  const isPremium = useIsPremium();
  const year = getYear(monthKey);

  function openMonth(pressedMonthKey) {
    selectMonth(pressedMonthKey);
    onClose();
  }

  return (
    <>
      <PeriodHeader
        unit="year"
        title={String(year)}
        hasPrevious={isPremium && year > getYear(firstMonthKey)}
        hasNext={year < getYear(lastMonthKey)}
        onStep={(direction) => selectMonth(addMonths(monthKey, 12 * direction))}
        onToggleUnit={onClose}
      />
      {isPremium ? (
        <YearHeatmap
          year={year}
          firstMonthKey={firstMonthKey}
          lastMonthKey={lastMonthKey}
          onSelectMonth={openMonth}
        />
      ) : (
        <LockedState feature="history" dismissLabel="Back to this month" onDismiss={onClose} />
      )}
    </>
  );
}

function MonthView({
  selection: { monthKey, firstMonthKey, lastMonthKey, selectMonth },
  onOpenYear,
}) {
  const isPremium = useIsPremium();
  const { formatDate } = useFormatter();
  return (
    <>
      <PeriodHeader
        unit="month"
        title={formatDate(`${monthKey}-01`, "monthWithYear")}
        hasPrevious={monthKey > firstMonthKey}
        hasNext={monthKey < lastMonthKey}
        onStep={isPremium ? (direction) => selectMonth(addMonths(monthKey, direction)) : onOpenYear}
        onToggleUnit={onOpenYear}
      />
      <MonthGrid monthKey={monthKey} />
    </>
  );
}

export function CalendarCard() {
  const selection = useMonthSelection();
  const [isYearOpen, setIsYearOpen] = useState(false);
  return (
    <Card padding="md" gap="xs" style={{ paddingTop: spacing.xs }}>
      {isYearOpen ? (
        <YearView selection={selection} onClose={() => setIsYearOpen(false)} />
      ) : (
        <MonthView selection={selection} onOpenYear={() => setIsYearOpen(true)} />
      )}
    </Card>
  );
}
