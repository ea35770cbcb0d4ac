import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useAppTheme } from "../../context/ThemeContext";
import { motion } from "../../design";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { Hills } from "./Hills";
import { SkyDetails } from "./SkyDetails";
import { Sun } from "./Sun";

const HILLS_HEIGHT = 122;
const SUN_SIZE = 216;
const SUN_TRAVEL = 56;
// `horizon` is the height of the far hill under the sun.
const SUN_POSITIONS = {
  right: { left: "77%", horizon: 106 },
  center: { left: "50%", horizon: 74 },
};

/**
 * A landscape that fills its parent. The sun climbs from half hidden at `percent` 0 to clear of
 * the hills at 100. `scale` resizes the sun and the hills, and `palette` overrides the theme.
 */
export function Sunrise({
  percent,
  sunPosition = "right",
  scale = 1,
  hasGround,
  hasSkyDetails,
  palette,
}) {
  const theme = useAppTheme();
  const colors = palette ?? theme.colors;
  const { left, horizon } = SUN_POSITIONS[sunPosition];
  const sunSize = SUN_SIZE * scale;
  const elevation = useAnimatedNumber((SUN_TRAVEL * scale * percent) / 100, motion.sunriseMs);
  const elevationStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -elevation.get() }],
  }));
  const sunStyle = { left, marginLeft: -sunSize / 2, bottom: horizon * scale - sunSize / 2 };

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
      <LinearGradient
        colors={[colors.skyTop, colors.skyBottom]}
        locations={[0, 0.85]}
        style={styles.sky}
      >
        <Animated.View style={[styles.sun, sunStyle, elevationStyle]}>
          <Sun size={sunSize} colors={colors} />
        </Animated.View>
        {hasSkyDetails && (
          <View style={[styles.sun, sunStyle, { marginBottom: SUN_TRAVEL * scale * 0.7 }]}>
            <SkyDetails size={sunSize} {...theme} />
          </View>
        )}
      </LinearGradient>
      <Hills colors={colors} height={HILLS_HEIGHT * scale} hasGround={hasGround} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: "hidden", pointerEvents: "none" },
  sky: { flex: 1, marginBottom: 2, overflow: "hidden" },
  sun: { position: "absolute" },
});
