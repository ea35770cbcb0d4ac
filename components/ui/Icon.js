import { memo } from "react";
import { View } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { radius } from "../../design";
import { Column } from "./Flex";
import { ICONS } from "./icons";

/** Decorative: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ name, color = "accent", size = 20, filled }) {
  const { colors } = useAppTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={filled ? colors[color] : "none"} size={size} />
    </View>
  );
});

/** An icon on a tinted disc. `tone` is "accent" or "success". */
export function IconDisc({ name, tone = "accent", size = 44 }) {
  const { colors } = useAppTheme();
  const backgroundColor = colors[`${tone}Soft`];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor }}
    >
      <Icon name={name} color={tone} size={size / 2} />
    </Column>
  );
}
