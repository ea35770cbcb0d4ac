import { useEffect } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";

const EASE_OUT = Easing.out(Easing.cubic);

/** A shared value that animates from 0 to each `target`. With reduced motion it jumps. */
export function useAnimatedNumber(target, durationMs, easing = EASE_OUT) {
  const value = useSharedValue(0);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs, easing }));
  }, [value, target, durationMs, easing]);
  return value;
}
