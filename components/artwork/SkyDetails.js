import { Circle, Path, Svg } from "react-native-svg";

const BIRDS_PATH = "M112 26q7-7 13 1q7-7 14-2M144 44q5-5 9 1q5-5 10-1";
const STARS = [
  { cx: 62, cy: 26, r: 1.1 },
  { cx: 104, cy: 6, r: 1.5 },
  { cx: 150, cy: 22, r: 1 },
  { cx: 178, cy: 4, r: 1.2 },
  { cx: 184, cy: 52, r: 1.6 },
];

/** Stars in a dark sky and birds in a light one, on a canvas the `size` of the sun's. */
export function SkyDetails({ size, colors, isDark }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 216 216">
      {isDark ? (
        STARS.map((star) => <Circle key={star.cx} fill={colors.sunTop} opacity={0.8} {...star} />)
      ) : (
        <Path
          d={BIRDS_PATH}
          fill="none"
          stroke={colors.hillMiddle}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
