import { View } from "react-native";
import { spacing } from "../../design";
import { ContentColumn } from "../ui";
import { Sunrise } from "./Sunrise";

/** A screen's `hero`: `children` on the sky, with `landscapeHeight` kept clear below them. */
export function SunriseHero({ landscapeHeight, children, ...sunriseProps }) {
  return (
    <View>
      <Sunrise hasGround {...sunriseProps} />
      <ContentColumn style={{ paddingTop: spacing.lg, paddingBottom: landscapeHeight }}>
        {children}
      </ContentColumn>
    </View>
  );
}
