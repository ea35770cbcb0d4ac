import { StyleSheet } from "react-native";
import { radius, spacing } from "../../design";
import { Column } from "../ui";
import { Sunrise } from "./Sunrise";

/** A card with `children` on the sky and the landscape clear below them. */
export function SunriseCard({ percent, style, children, ...props }) {
  return (
    <Column gap="sm" style={[styles.card, style]} {...props}>
      <Sunrise percent={percent} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.xxl,
    paddingBottom: 184,
    borderRadius: radius.sheet,
    overflow: "hidden",
  },
});
