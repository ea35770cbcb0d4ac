import { useId } from "react";
import { Circle, Defs, LinearGradient, Stop, Svg } from "react-native-svg";

const HALO_OPACITIES = [0.08, 0.11, 0.18];

/** The sun inside its halos. `size` is the outer halo's diameter; the disc is `discPercent` of it. */
export function Sun({ size, colors, discPercent = 42, haloColor = colors.sunTop }) {
  const gradientId = useId();
  const haloWidth = (100 - discPercent) / HALO_OPACITIES.length;
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Defs>
        <LinearGradient id={gradientId} x2="0" y2="1">
          <Stop offset="0" stopColor={colors.sunTop} />
          <Stop offset="1" stopColor={colors.sunBottom} />
        </LinearGradient>
      </Defs>
      {HALO_OPACITIES.map((opacity, index) => (
        <Circle key={opacity} r={100 - index * haloWidth} fill={haloColor} opacity={opacity} />
      ))}
      <Circle r={discPercent} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
