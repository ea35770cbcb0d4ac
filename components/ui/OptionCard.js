import { useAppTheme } from "../../context/ThemeContext";
import { radius, spacing } from "../../design";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** One choice in a radio group. */
export function OptionCard({ label, selected, children, ...props }) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      style={{
        padding: spacing.md,
        minHeight: 58,
        borderRadius: radius.xl,
        borderWidth: 2,
        borderColor: selected ? colors.accent : colors.divider,
        backgroundColor: colors.card,
      }}
      {...props}
    >
      <Row gap="md">
        <Icon
          name={selected ? "circleCheck" : "circle"}
          color={selected ? "accent" : "outline"}
          size={24}
        />
        {children}
      </Row>
    </Touchable>
  );
}
