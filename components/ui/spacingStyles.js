import { StyleSheet } from "react-native";
import { spacing } from "../../design";

/** One style for each spacing token, which sets `property` to its value. */
export function createSpacingStyles(property) {
  const entries = Object.entries(spacing).map(([token, value]) => [token, { [property]: value }]);
  return StyleSheet.create(Object.fromEntries(entries));
}
