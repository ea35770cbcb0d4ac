import { StyleSheet, View } from "react-native";
import { spacing } from "../../design";
import { ContentColumn } from "../ui";
import { Sunrise } from "./Sunrise";

/**
 * A screen's `hero`: `children` on the sky, with `landscapeHeight` kept clear below them. The sky
 * takes the screen's spare height, in which `justify` positions the children.
 */
export function SunriseHero({ landscapeHeight, justify, children, ...sunriseProps }) {
  return (
    <View style={styles.hero}>
      <Sunrise hasGround {...sunriseProps} />
      <ContentColumn justify={justify} style={[styles.sky, { paddingBottom: landscapeHeight }]}>
        {children}
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  sky: { flexGrow: 1, paddingTop: spacing.lg },
});
