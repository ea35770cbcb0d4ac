import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, { Easing, useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import { SECOND_MS } from "../../constants/time";
import { useAppTheme } from "../../context/ThemeContext";
import { fixedColors } from "../../design";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { useContentWidth } from "../../hooks/useGutter";
import { Sun } from "../artwork/Sun";
import { Column, ShrinkToFit, Text } from "../ui";

const EXHALED_SCALE = 0.72;

/** The breath's progress, from 0 (exhaled) to 1 (inhaled), when the current second ends. */
function getNextBreathProgress(phase, secondsLeft) {
  const remainingFraction = (secondsLeft - 1) / phase.seconds;
  return { inhale: 1 - remainingFraction, hold: 1, exhale: remainingFraction }[phase.name];
}

/** Animates one second at a time, so that it stays in step with a paused countdown. */
export function BreathingSun({ phase, secondsLeft }) {
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  const size = Math.min(useContentWidth(), Math.max(190, height - 440));
  const isMotionReduced = useReducedMotion();
  const target = isMotionReduced ? 1 : getNextBreathProgress(phase, secondsLeft);
  const breathProgress = useAnimatedNumber(target, SECOND_MS, Easing.linear);
  const scaleStyle = useAnimatedStyle(() => {
    const easedProgress = (1 - Math.cos(Math.PI * breathProgress.get())) / 2;
    return { transform: [{ scale: EXHALED_SCALE + (1 - EXHALED_SCALE) * easedProgress }] };
  });

  return (
    <Column
      accessible
      role="img"
      aria-label={phase.instruction}
      align="center"
      justify="center"
      style={{ alignSelf: "center", width: size, height: size }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
        <Sun size={size} colors={colors} discPercent={68} haloColor={colors.sunBottom} />
      </Animated.View>
      <Column align="center" style={{ width: size * 0.4 }}>
        <ShrinkToFit>
          <Text variant="cardTitle" style={styles.foreground}>
            {phase.instruction}
          </Text>
        </ShrinkToFit>
        <Text
          variant="display"
          style={[styles.foreground, { fontSize: size / 6, lineHeight: size / 5 }]}
        >
          {secondsLeft}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ foreground: { color: fixedColors.foreground } });
