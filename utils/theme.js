import { DEFAULT_THEME } from "../constants/themes";

/** Returns the name of the palette to display for the stored `theme`. */
export function resolvePaletteName({ theme, isPremium, colorScheme }) {
  if (!isPremium || !theme) return DEFAULT_THEME;
  if (theme === "system") return colorScheme === "dark" ? "dusk" : "warm";
  return theme;
}
