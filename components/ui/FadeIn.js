import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { motion } from "../../design";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";

/** Fades `children` in on mount while they grow from `initialScale`. */
export function FadeIn({ initialScale = 0.96, durationMs = motion.standardMs, style, ...props }) {
  const progress = useAnimatedNumber(1, durationMs);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: initialScale + (1 - initialScale) * progress.get() }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
