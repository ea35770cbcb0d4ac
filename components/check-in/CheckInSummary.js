import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { useFormatter } from "../../context/TimeContext";
import { radius, spacing } from "../../design";
import { MoodFace } from "../artwork/MoodFace";
import { Column, Row, Text } from "../ui";

export function CheckInSummary({ checkIn: { date, mood, urge, tags, gratitude } }) {
  const { colors } = useAppTheme();
  const { formatDate, getRelativeDayName } = useFormatter();
  return (
    <Row gap="md" align={gratitude === "" && tags.length === 0 ? "center" : "flex-start"}>
      <MoodFace mood={mood} size={40} />
      <Column grow gap="xs">
        <Row wrap justify="space-between">
          <Text variant="cardTitle">{getRelativeDayName(date) ?? formatDate(date, "entry")}</Text>
          <Text variant="label" color="textMuted">
            Urge {urge}
          </Text>
        </Row>
        {gratitude !== "" && <Text color="textMuted">{gratitude}</Text>}
        {tags.length > 0 && (
          <Row wrap gap="xs" style={styles.tags}>
            {tags.map((label, index) => (
              <View key={index} style={[styles.tag, { backgroundColor: colors.surfaceMuted }]}>
                <Text variant="label" color="textMuted">
                  {label}
                </Text>
              </View>
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: 2 },
  tag: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
});
