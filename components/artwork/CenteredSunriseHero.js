import { useWindowClass } from "../../hooks/useWindowClass";
import { SunriseHero } from "./SunriseHero";

const SHORT_SCALE = 0.65;
const LANDSCAPE_HEIGHT = 205;

/** A SunriseHero with the sun in the middle, at `tallScale` unless the window is short. */
export function CenteredSunriseHero({ tallScale, ...props }) {
  const scale = useWindowClass().isShort ? SHORT_SCALE : tallScale;
  return (
    <SunriseHero
      hasSkyDetails
      sunPosition="center"
      scale={scale}
      landscapeHeight={LANDSCAPE_HEIGHT * scale}
      {...props}
    />
  );
}
