import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

/** Fills the bottom of its parent. `hasGround` blends the hills into the screen's background. */
export function Hills({ colors, height, hasGround }) {
  return (
    <View style={[styles.hills, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 224 390 122" preserveAspectRatio="none">
        <Path d="M0 284C70 268 130 294 205 270S330 224 390 246V330H0Z" fill={colors.hillFar} />
        <Path d="M0 306C80 280 150 284 225 296S345 290 390 274V330H0Z" fill={colors.hillMiddle} />
        <Path
          d={`M0 302C60 320 130 324 210 312S340 302 390 316V${hasGround ? 342 : 346}H0Z`}
          fill={colors.hillNear}
        />
        {hasGround && (
          <Path d="M0 336C90 324 180 332 260 338S360 338 390 332V347H0Z" fill={colors.background} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap hides a seam where the parent's edge falls between pixels.
  hills: { position: "absolute", left: 0, right: 0, bottom: -1 },
});
