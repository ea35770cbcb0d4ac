import { useWindowDimensions } from "react-native";
import { layout, spacing } from "../design";
import { useWindowClass } from "./useWindowClass";

export function useGutter() {
  return useWindowClass().isNarrow ? spacing.lg : spacing.xl;
}

/** The width between the gutters of a screen. */
export function useContentWidth() {
  const { width } = useWindowDimensions();
  return Math.min(width, layout.maxContentWidth) - 2 * useGutter();
}

/** The width inside the padding and the border of a full-width Card. */
export function useCardContentWidth() {
  return useContentWidth() - 2 * (spacing.lg + 1);
}
