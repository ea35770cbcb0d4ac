import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { useFormatter } from "../../context/TimeContext";
import { radius, shadows, spacing } from "../../design";
import { useRemainingText } from "../../hooks/useActiveDuration";
import { BadgeArt } from "../artwork/BadgeArt";
import { Icon, ShrinkToFit, Text, Touchable } from "../ui";

function useBadgeStatus({ days, state, unlocks }) {
  const { formatDay, getLocalDate } = useFormatter();
  const remainingText = useRemainingText(days);
  if (state === "premium") return { caption: "Premium", spokenText: "Premium", icon: "sparkles" };
  if (state === "locked") {
    const caption = `in ${remainingText}`;
    return { caption, spokenText: `locked, ${caption}`, icon: "lock" };
  }
  const caption = formatDay(getLocalDate(unlocks.at(-1).unlockedAt), "short");
  return { caption, spokenText: `unlocked, ${caption}` };
}

export function BadgeTile({ badge, onPress }) {
  const { colors } = useAppTheme();
  const { formatCount } = useFormatter();
  const { caption, spokenText, icon } = useBadgeStatus(badge);
  const title = formatCount(badge.days, "day");
  const isUnlocked = badge.state === "unlocked";
  const raisedStyle = { backgroundColor: colors.card, boxShadow: shadows.card };
  const borderStyle = { borderWidth: 1, borderColor: colors.divider };

  return (
    <Touchable
      testID={`badge-${badge.days}`}
      aria-label={`${title}, ${badge.name}, ${spokenText}`}
      onPress={onPress}
      style={[styles.tile, borderStyle, isUnlocked && raisedStyle]}
    >
      <View style={styles.art}>
        <BadgeArt days={badge.days} size={80} faded={!isUnlocked} />
        {icon && (
          <View style={[styles.marker, borderStyle, raisedStyle]}>
            <Icon name={icon} color={icon === "lock" ? "textMuted" : "accent"} size={14} />
          </View>
        )}
      </View>
      <ShrinkToFit>
        <Text variant="cardTitle">{title}</Text>
      </ShrinkToFit>
      <ShrinkToFit>
        <Text variant="label" color={badge.state === "premium" ? "accent" : "textMuted"}>
          {caption}
        </Text>
      </ShrinkToFit>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radius.xl,
  },
  art: { marginBottom: spacing.sm },
  marker: { position: "absolute", right: -2, bottom: 0, padding: 6, borderRadius: radius.pill },
});
