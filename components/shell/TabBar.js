import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { layout, radius, spacing } from "../../design";
import { Icon, Row, ShrinkToFit, Text, Touchable } from "../ui";

export const TABS = [
  { name: "index", label: "Home", icon: "sunrise" },
  { name: "milestones", label: "Milestones", icon: "award" },
  { name: "stats", label: "Stats", icon: "chartNoAxesColumn" },
  { name: "motivation", label: "Motivation", icon: "sparkles" },
  { name: "settings", label: "Settings", icon: "settings" },
];

const Tab = memo(function Tab({ name, label, icon, isActive, navigation }) {
  const { colors } = useAppTheme();
  const color = isActive ? "accent" : "textMuted";
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      testID={`tab-${label.toLowerCase()}`}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      {isActive && <View style={[styles.marker, { backgroundColor: colors.accent }]} />}
      <Icon name={icon} color={color} size={24} />
      <ShrinkToFit>
        <Text variant="tab" color={color}>
          {label}
        </Text>
      </ShrinkToFit>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }) {
  const { colors } = useAppTheme();
  const activeName = state.routes[state.index].name;
  const barStyle = {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
    paddingBottom: insets.bottom,
  };

  return (
    <View style={barStyle}>
      <Row role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab key={tab.name} isActive={tab.name === activeName} navigation={navigation} {...tab} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { width: "100%", maxWidth: layout.maxContentWidth, alignSelf: "center" },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 3,
    paddingHorizontal: 3,
    paddingVertical: spacing.sm,
  },
  marker: { position: "absolute", top: -1, width: 20, height: 3, borderRadius: radius.pill },
});
