import { Platform, Pressable, StyleSheet } from "react-native";
import { layout, motion } from "../../design";

/** The base of every control: a role, a thumb-sized target and feedback while pressed. */
export function Touchable({ role = "button", style, ...props }) {
  return (
    <Pressable
      // The role "tab" has no trait on iOS, so VoiceOver would announce no role.
      role={role === "tab" && Platform.OS === "ios" ? "button" : role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, justifyContent: "center" },
  pressed: { opacity: 0.78, transform: [{ scale: motion.pressedScale }] },
});
