import { useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { motion } from "../../design";

const SWIPE_DISTANCE = 90;
const VELOCITY_PROJECTION_SECONDS = 0.1;

/** Follows the finger. A swipe left calls `onSwipe(1)` and a swipe right `onSwipe(-1)`. */
export function SwipeCard({ onSwipe, children }) {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);

  const panGesture = Gesture.Pan()
    .withTestId("quote-swipe")
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }) => {
      const projectedOffset = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (Math.abs(projectedOffset) < SWIPE_DISTANCE) {
        offset.set(withSpring(0));
        return;
      }
      const direction = Math.sign(projectedOffset);
      offset.set(
        withTiming(direction * width, { duration: motion.standardMs }, (isFinished) => {
          if (isFinished) scheduleOnRN(onSwipe, -direction);
        }),
      );
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() / 30}deg` }],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={[{ flexGrow: 1 }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
