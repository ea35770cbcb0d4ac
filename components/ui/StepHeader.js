import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { radius } from "../../design";
import { Row } from "./Flex";
import { Text } from "./Text";

/** `button` precedes one segment for each step. `stepNumber` starts at 1. */
export function StepHeader({ button, stepNumber, stepCount }) {
  const { colors } = useAppTheme();
  const reachedStyle = { backgroundColor: colors.accent };
  const remainingStyle = { backgroundColor: colors.accent, opacity: 0.18 };
  return (
    <Row gap="md">
      {button}
      <Row grow gap="xs">
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index < stepNumber ? reachedStyle : remainingStyle]}
          />
        ))}
      </Row>
      <Text variant="label" aria-label={`Step ${stepNumber} of ${stepCount}`}>
        {stepNumber} of {stepCount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 5, borderRadius: radius.pill },
});
