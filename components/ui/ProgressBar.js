import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useAppTheme } from "../../context/ThemeContext";
import { motion, radius } from "../../design";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";

export function ProgressBar({ percent, label, color = "accent" }) {
  const { colors } = useAppTheme();
  const animatedPercent = useAnimatedNumber(percent, motion.fillMs);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${animatedPercent.get() - 100}%` }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill, overflow: "hidden" },
});
