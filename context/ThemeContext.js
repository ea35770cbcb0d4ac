import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";
import { palettes } from "../design";
import { resolvePaletteName } from "../utils/theme";
import { useCollection } from "./DataContext";
import { useIsPremium } from "./useIsPremium";

const THEMES = {
  warm: { colors: palettes.warm, isDark: false },
  dusk: { colors: palettes.dusk, isDark: true },
  forest: { colors: palettes.forest, isDark: true },
};

const ThemeContext = createContext(null);

export function AppThemeProvider({ children }) {
  const profile = useCollection("profile");
  const isPremium = useIsPremium();
  const colorScheme = useColorScheme();
  const paletteName = resolvePaletteName({ theme: profile?.theme, isPremium, colorScheme });
  return <ThemeContext value={THEMES[paletteName]}>{children}</ThemeContext>;
}

/** Returns `{ colors, isDark }`. */
export function useAppTheme() {
  return useContext(ThemeContext);
}
