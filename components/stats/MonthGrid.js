import { useAppTheme } from "../../context/ThemeContext";
import { useFormatter } from "../../context/TimeContext";
import { useMonthWeeks } from "../../hooks/useCalendar";
import { Column, Icon, Row, Text } from "../ui";
import { CalendarDay } from "./CalendarDay";
import { Legend, Swatch } from "./Legend";

export function MonthGrid({ monthKey }) {
  const { colors } = useAppTheme();
  const { formatDate } = useFormatter();
  const weeks = useMonthWeeks(monthKey);
  // Only a month's first and last rows can have empty cells.
  const fullWeek = weeks[1];

  return (
    <>
      <Row aria-hidden>
        {fullWeek.map(({ date }) => (
          <Text key={date} variant="label" color="textMuted" align="center" grow>
            {formatDate(date, "narrowWeekday")}
          </Text>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} align="stretch">
          {week.map((day, dayIndex) =>
            day ? (
              <CalendarDay
                key={day.date}
                day={day}
                startsBand={!week[dayIndex - 1]?.isCovered}
                endsBand={!week[dayIndex + 1]?.isCovered}
              />
            ) : (
              <Column key={dayIndex} grow />
            ),
          )}
        </Row>
      ))}
      <Legend
        symbols={{
          "Alcohol-free": <Swatch color={colors.accentSoft} width={20} height={12} />,
          "Check-in": <Swatch color={colors.accent} width={6} height={6} />,
          Restart: <Icon name="sprout" color="success" size={15} />,
        }}
      />
    </>
  );
}
