import { Pressable, StyleSheet } from "react-native";
import { layout, motion } from "../../design";

/** The base of every control: a role, a thumb-sized target and feedback while pressed. */
export function Touchable({ role = "button", style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, justifyContent: "center" },
  pressed: { opacity: 0.78, transform: [{ scale: motion.pressedScale }] },
});
