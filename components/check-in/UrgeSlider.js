import Slider from "@react-native-community/slider";
import { View } from "react-native";
import { RANGES } from "../../constants/limits";
import { useServices } from "../../context/ServicesContext";
import { useAppTheme } from "../../context/ThemeContext";
import { layout } from "../../design";
import { describeUrge } from "../../utils/checkIns";
import { Column, Row, SectionHeading, Text } from "../ui";

const LABEL = "Urge to drink";
const { minimum, maximum } = RANGES.urge;
const STEP_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_BY_ACTION).map((name) => ({ name }));

function formatUrge(urge) {
  return `${urge} · ${describeUrge(urge)}`;
}

/** The native slider announces a percentage, so the screen reader gets its wrapper instead. */
export function UrgeSlider({ urge, onChange }) {
  const { colors } = useAppTheme();
  const { haptics } = useServices();

  function changeUrge(value) {
    const nextUrge = Math.min(maximum, Math.max(minimum, Math.round(value)));
    if (nextUrge !== urge) haptics.playSelection();
    onChange(nextUrge);
  }

  return (
    <Column>
      <SectionHeading title={LABEL}>
        <Text variant="section" color="accent">
          {formatUrge(urge)}
        </Text>
      </SectionHeading>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={LABEL}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={urge}
        aria-valuetext={`${urge} of ${maximum}, ${describeUrge(urge)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeUrge(urge + STEP_BY_ACTION[nativeEvent.actionName])
        }
      >
        <View aria-hidden>
          <Slider
            tapToSeek
            step={1}
            value={urge}
            minimumValue={minimum}
            maximumValue={maximum}
            thumbSize={28}
            thumbTintColor={colors.accent}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.divider}
            onValueChange={changeUrge}
            style={{ height: layout.touchTarget }}
          />
        </View>
      </View>
      <Row aria-hidden wrap justify="space-between">
        {[minimum, maximum].map((limit) => (
          <Text key={limit} variant="label" color="textMuted">
            {formatUrge(limit)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
