import { useWindowDimensions } from "react-native";
import { layout } from "../design";

export function useWindowClass() {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < layout.narrowBreakpoint, isShort: height < layout.shortBreakpoint };
}
