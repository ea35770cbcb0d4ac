import { StyleSheet, View } from "react-native";
import { BREATHING_CYCLE_COUNT, BREATHING_PHASES } from "../../constants/urge";
import { useAppTheme } from "../../context/ThemeContext";
import { radius, spacing } from "../../design";
import { useBreathing } from "../../hooks/useBreathing";
import { Button, Row, Text } from "../ui";
import { BreathingSun } from "./BreathingSun";
import { UrgeScreen } from "./UrgeScreen";

function PhaseLabels({ currentPhase }) {
  const { colors } = useAppTheme();
  return (
    <Row aria-hidden wrap gap="sm" justify="center">
      {BREATHING_PHASES.map((phase) => {
        const isCurrent = phase === currentPhase;
        const borderColor = isCurrent ? colors.accent : colors.card;
        return (
          <View
            key={phase.name}
            style={[styles.phase, { backgroundColor: colors.card, borderColor }]}
          >
            <Text variant="control" color={isCurrent ? "accent" : "textMuted"}>
              {phase.label} {phase.seconds}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

export function BreathingStep({ onComplete }) {
  const { cycleNumber, phase, secondsLeft } = useBreathing(onComplete);
  return (
    <UrgeScreen
      stepNumber={1}
      title="This will pass."
      subtitle="Sit down, and stop if you feel dizzy."
      actions={<Button variant="outline" label="Skip breathing" onPress={onComplete} />}
    >
      <BreathingSun phase={phase} secondsLeft={secondsLeft} />
      <PhaseLabels currentPhase={phase} />
      <Text variant="control" align="center">
        Breath {cycleNumber} of {BREATHING_CYCLE_COUNT}
      </Text>
    </UrgeScreen>
  );
}

const styles = StyleSheet.create({
  phase: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
});
