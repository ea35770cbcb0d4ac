import { StyleSheet, View } from "react-native";
import { MOOD_LABELS } from "../../constants/checkIn";
import { useAppTheme } from "../../context/ThemeContext";
import { useFormatter } from "../../context/TimeContext";
import { radius } from "../../design";
import { MoodFace } from "../artwork/MoodFace";
import { openCheckIn } from "../check-in/openCheckIn";
import { Row, Text, Touchable } from "../ui";

const FACE_SIZE = 30;

/** Each of `days` is `{ date, checkIn }`, and the last one is today. */
export function WeekStrip({ days }) {
  const { colors } = useAppTheme();
  const { formatDate, formatDay } = useFormatter();
  return (
    <Row style={styles.strip}>
      {days.map(({ date, checkIn }, index) => {
        const status = checkIn ? MOOD_LABELS[checkIn.mood] : "no check-in";
        const isToday = index === days.length - 1;
        return (
          <Touchable
            key={date}
            aria-label={`${formatDay(date, "full")}, ${status}`}
            onPress={() => openCheckIn(date)}
            style={styles.day}
          >
            {checkIn ? (
              <MoodFace mood={checkIn.mood} size={FACE_SIZE} />
            ) : (
              <View style={[styles.emptyFace, { borderColor: colors.outline }]} />
            )}
            <Text
              variant={isToday ? "labelStrong" : "label"}
              color={isToday ? "accent" : "textMuted"}
            >
              {formatDate(date, "narrowWeekday")}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -6, marginBottom: -4 },
  day: { flex: 1, alignItems: "center", gap: 2 },
  emptyFace: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: radius.pill,
  },
});
