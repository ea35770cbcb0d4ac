import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { useFormatter, useLocalSettings } from "../../context/TimeContext";
import { layout, radius } from "../../design";
import { getDayOfMonth } from "../../utils/dateKeys";
import { openCheckIn } from "../check-in/openCheckIn";
import { Icon, Text, Touchable } from "../ui";

const BAND_RADIUS = layout.touchTarget / 2;

function getNumberColor({ isCovered, isRestart }, isToday) {
  if (isToday) return "onAccent";
  if (isRestart) return "success";
  return isCovered ? "text" : "textMuted";
}

/** Consecutive alcohol-free days join into a band, rounded where it starts and ends. */
export function CalendarDay({ day, startsBand, endsBand }) {
  const { colors } = useAppTheme();
  const { todayKey } = useLocalSettings();
  const { formatDay } = useFormatter();
  const { date, checkIn, isCovered, isRestart } = day;
  const isToday = date === todayKey;
  const numberColor = getNumberColor(day, isToday);
  const labelParts = [
    formatDay(date, "full"),
    isToday && "today",
    isCovered && "alcohol-free",
    isRestart && "restart",
    checkIn && "checked in",
  ];

  return (
    <Touchable
      testID={`calendar-day-${date}`}
      aria-label={labelParts.filter(Boolean).join(", ")}
      disabled={date > todayKey && !checkIn}
      onPress={() => openCheckIn(date)}
      style={[
        styles.cell,
        isCovered && { backgroundColor: colors.accentSoft },
        isRestart && { backgroundColor: colors.successSoft },
        (startsBand || isRestart) && styles.bandStart,
        (endsBand || isRestart) && styles.bandEnd,
      ]}
    >
      {isToday && <View style={[styles.today, { backgroundColor: colors.accent }]} />}
      <Text variant={numberColor === "textMuted" ? "body" : "bodyStrong"} color={numberColor}>
        {getDayOfMonth(date)}
      </Text>
      {checkIn && (
        <View
          style={[styles.dot, { backgroundColor: isToday ? colors.onAccent : colors.accent }]}
        />
      )}
      {isRestart && (
        <View style={[styles.sprout, { backgroundColor: colors.card }]}>
          <Icon name="sprout" color="success" size={14} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: "center", paddingBottom: 4 },
  bandStart: { borderTopLeftRadius: BAND_RADIUS, borderBottomLeftRadius: BAND_RADIUS },
  bandEnd: { borderTopRightRadius: BAND_RADIUS, borderBottomRightRadius: BAND_RADIUS },
  today: { position: "absolute", inset: 0, borderRadius: BAND_RADIUS },
  dot: { position: "absolute", bottom: 6, width: 5, height: 5, borderRadius: radius.pill },
  sprout: { position: "absolute", top: -3, right: 0, padding: 2, borderRadius: radius.pill },
});
