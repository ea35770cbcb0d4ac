import { useAppTheme } from "../../context/ThemeContext";
import { layout, radius } from "../../design";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** An icon-only button. `bare` omits the circle. */
export function CircleButton({
  icon,
  label,
  color = "text",
  size = layout.touchTarget,
  filled,
  bare,
  disabled,
  ...props
}) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        { width: size, height: size, alignItems: "center", borderRadius: radius.pill },
        !bare && { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
        disabled && { opacity: 0.35 },
      ]}
      {...props}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.46)} filled={filled} />
    </Touchable>
  );
}
