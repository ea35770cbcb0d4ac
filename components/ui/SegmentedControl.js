import { StyleSheet } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { radius, shadows, spacing } from "../../design";
import { Row } from "./Flex";
import { ShrinkToFit } from "./ShrinkToFit";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Each of `segments` is `{ value, label, testID }`. */
export function SegmentedControl({ segments, selectedValue, onSelect }) {
  const { colors } = useAppTheme();
  const selectedStyle = { backgroundColor: colors.card, boxShadow: shadows.raised };
  return (
    <Row role="tablist" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {segments.map(({ value, label, testID }) => (
        <Touchable
          key={value}
          role="tab"
          testID={testID}
          aria-label={label}
          aria-selected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selectedValue && selectedStyle]}
        >
          <ShrinkToFit>
            <Text variant="control" color={value === selectedValue ? "accent" : "textMuted"}>
              {label}
            </Text>
          </ShrinkToFit>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radius.lg },
  segment: { flex: 1, alignItems: "center", paddingHorizontal: spacing.xs, borderRadius: 13 },
});
