import { memo, useId } from "react";
import { View } from "react-native";
import { ClipPath, Defs, G, LinearGradient, Path, Stop, Svg } from "react-native-svg";
import { BADGE_SCENES } from "./badgeScenes";

const HEXAGON_PATH =
  "M43 5a14 14 0 0 1 14 0l29 17a14 14 0 0 1 7 12v32a14 14 0 0 1-7 12L57 95a14 14 0 0 1-14 0L14 78a14 14 0 0 1-7-12V34a14 14 0 0 1 7-12Z";

/** A target beyond the last badge shows the 365-day picture. */
export const BadgeArt = memo(function BadgeArt({ days, size, faded }) {
  const id = useId();
  const { skyColors, picture } = BADGE_SCENES[Math.min(days, 365)];
  return (
    <View aria-hidden style={faded && { opacity: 0.32 }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={`${id}sky`} x2="0" y2="1">
            <Stop offset="0" stopColor={skyColors[0]} />
            <Stop offset="0.8" stopColor={skyColors[1]} />
          </LinearGradient>
          <ClipPath id={`${id}frame`}>
            <Path d={HEXAGON_PATH} />
          </ClipPath>
        </Defs>
        <Path d={HEXAGON_PATH} fill={`url(#${id}sky)`} />
        <G clipPath={`url(#${id}frame)`}>{picture}</G>
        <Path
          d={HEXAGON_PATH}
          fill="none"
          stroke="#FFFFFF"
          strokeOpacity={0.6}
          strokeWidth={1.4}
          transform="translate(4.5 4.5) scale(0.91)"
        />
      </Svg>
    </View>
  );
});
