import { memo } from "react";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { fixedColors } from "../../design";

const MOUTH_PATHS = {
  1: "M17 33Q24 25 31 33",
  2: "M18 32Q24 28 30 32",
  3: "M18 30.5H30",
  4: "M17 28.5Q24 35 31 28.5",
  5: "M16 27.5Q24 40 32 27.5Z",
};

export const MoodFace = memo(function MoodFace({ mood, size }) {
  const { foreground, moods } = fixedColors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={23} fill={moods[mood]} />
        <Circle cx={17.5} cy={20} r={2.2} fill={foreground} />
        <Circle cx={30.5} cy={20} r={2.2} fill={foreground} />
        <Path
          d={MOUTH_PATHS[mood]}
          fill={mood === 5 ? foreground : "none"}
          stroke={foreground}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
