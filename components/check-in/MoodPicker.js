import { StyleSheet } from "react-native";
import { MOOD_LABELS } from "../../constants/checkIn";
import { useServices } from "../../context/ServicesContext";
import { useAppTheme } from "../../context/ThemeContext";
import { radius, spacing } from "../../design";
import { MoodFace } from "../artwork/MoodFace";
import { Column, Row, SectionHeading, ShrinkToFit, Text, Touchable } from "../ui";

const MOODS = Object.keys(MOOD_LABELS).map(Number);

export function MoodPicker({ selectedMood, onSelect }) {
  const { colors } = useAppTheme();
  const { haptics } = useServices();
  const selectedStyle = { borderColor: colors.accent, backgroundColor: colors.card };

  function selectMood(mood) {
    haptics.playSelection();
    onSelect(mood);
  }

  return (
    <Column gap="sm">
      <SectionHeading title="How do you feel?" />
      <Row role="radiogroup" aria-label="Mood">
        {MOODS.map((mood) => {
          const isSelected = mood === selectedMood;
          return (
            <Touchable
              key={mood}
              role="radio"
              aria-label={MOOD_LABELS[mood]}
              aria-checked={isSelected}
              testID={`mood-${mood}`}
              onPress={() => selectMood(mood)}
              style={[styles.option, isSelected && selectedStyle]}
            >
              <MoodFace mood={mood} size={46} />
              <ShrinkToFit>
                <Text
                  variant={isSelected ? "labelStrong" : "label"}
                  color={isSelected ? "text" : "textMuted"}
                >
                  {MOOD_LABELS[mood]}
                </Text>
              </ShrinkToFit>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radius.xl,
  },
});
