import { useReducedMotion } from "react-native-reanimated";
import { useAppTheme } from "../context/ThemeContext";

export function useStackOptions() {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    animation: isMotionReduced ? "none" : "default",
    // From iOS 26 the back swipe starts anywhere by default, which competes with the slider.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: colors.background },
  };
}
