import { useFormatter } from "../../context/TimeContext";
import { motion, spacing } from "../../design";
import { BadgeArt } from "../artwork/BadgeArt";
import { Column, FadeIn, Text } from "../ui";

/** The large badge that the detail and the celebration reveal. */
export function BadgeSummary({ milestone, message, faded }) {
  const { formatCount } = useFormatter();
  return (
    <Column align="center" gap="xs">
      <FadeIn initialScale={0.4} durationMs={motion.fillMs} style={{ marginBottom: spacing.md }}>
        <BadgeArt days={milestone.days} size={152} faded={faded} />
      </FadeIn>
      <Text variant="eyebrow" color="accent" align="center">
        {milestone.name}
      </Text>
      <Text role="heading" variant="display" align="center">
        {formatCount(milestone.days, "day")}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}
