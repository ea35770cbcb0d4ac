import { StyleSheet } from "react-native";
import { Path, Svg } from "react-native-svg";
import { useAppTheme } from "../../context/ThemeContext";
import { useFormatter } from "../../context/TimeContext";
import { spacing } from "../../design";
import { useMonthWeeks } from "../../hooks/useCalendar";
import { addMonths } from "../../utils/dateKeys";
import { Column, Row, Text, Touchable } from "../ui";
import { Legend, Swatch } from "./Legend";

const SHADES = {
  none: { color: "surfaceMuted", opacity: 1 },
  covered: { color: "accent", opacity: 0.28 },
  checkIn: { color: "accent", opacity: 0.65 },
  restart: { color: "success", opacity: 1 },
};

function getShadeName({ isRestart, checkIn, isCovered }) {
  if (isRestart) return "restart";
  if (checkIn) return "checkIn";
  return isCovered ? "covered" : "none";
}

// One path for each shade, in which a round line cap draws each day, keeps the view count low.
function buildDotsPath(weeks, shadeName) {
  return weeks
    .flatMap((week, rowIndex) =>
      week.map((day, columnIndex) =>
        day && getShadeName(day) === shadeName ? `M${columnIndex * 10} ${rowIndex * 10}h0.1` : "",
      ),
    )
    .join("");
}

function MonthTile({ monthKey, disabled, onPress }) {
  const { colors } = useAppTheme();
  const { formatCount, formatDate } = useFormatter();
  const weeks = useMonthWeeks(monthKey);
  const countDays = (field) => weeks.flat().filter((day) => day?.[field]).length;
  const label = [
    formatDate(`${monthKey}-01`, "monthWithYear"),
    formatCount(countDays("isCovered"), "alcohol-free day"),
    formatCount(countDays("checkIn"), "check-in"),
  ].join(", ");

  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.tile}>
      <Text variant="labelStrong" color={disabled ? "textMuted" : "text"}>
        {formatDate(`${monthKey}-01`, "month")}
      </Text>
      <Column aria-hidden style={styles.dots}>
        <Svg width="100%" height="100%" viewBox="-5 -5 70 60">
          {Object.entries(SHADES).map(([shadeName, { color, opacity }]) => (
            <Path
              key={shadeName}
              d={buildDotsPath(weeks, shadeName)}
              stroke={colors[color]}
              strokeOpacity={opacity}
              strokeWidth={8}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </Column>
    </Touchable>
  );
}

export function YearHeatmap({ year, firstMonthKey, lastMonthKey, onSelectMonth }) {
  const { colors } = useAppTheme();
  const monthKeys = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  const renderSwatch = ({ color, opacity }) => <Swatch color={colors[color]} opacity={opacity} />;
  return (
    <>
      <Row wrap>
        {monthKeys.map((monthKey) => (
          <MonthTile
            key={monthKey}
            monthKey={monthKey}
            disabled={monthKey < firstMonthKey || monthKey > lastMonthKey}
            onPress={() => onSelectMonth(monthKey)}
          />
        ))}
      </Row>
      <Legend
        symbols={{
          "Alcohol-free": renderSwatch(SHADES.covered),
          "Check-in": renderSwatch(SHADES.checkIn),
          Restart: renderSwatch(SHADES.restart),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: "25%", gap: 2, padding: spacing.xs + 1 },
  dots: { width: "100%", aspectRatio: 7 / 6 },
});
