import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useAppTheme } from "../../context/ThemeContext";

export function SystemBars() {
  const { colors, isDark } = useAppTheme();
  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors.background]);
  return <StatusBar style={isDark ? "light" : "dark"} />;
}
