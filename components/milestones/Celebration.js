import { useEffect } from "react";
import { DAY_MS } from "../../constants/time";
import { useCollection } from "../../context/DataContext";
import { useServices } from "../../context/ServicesContext";
import { useFormatter } from "../../context/TimeContext";
import { useCelebration } from "../../hooks/useCelebration";
import { findMilestone } from "../../utils/milestones";
import { calculateDrinksAvoided } from "../../utils/savings";
import { Button, Card, Dialog, Text } from "../ui";
import { BadgeSummary } from "./BadgeSummary";
import { Confetti } from "./Confetti";

function CelebrationDialog({ milestone, onDismiss }) {
  const profile = useCollection("profile");
  const { haptics } = useServices();
  const { formatCount, formatSavings } = useFormatter();
  const durationMs = milestone.days * DAY_MS;
  const moneyText = formatSavings(durationMs, profile);
  const drinksText = formatCount(calculateDrinksAvoided(durationMs, profile), "drink");

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  return (
    <Dialog
      label="Milestone reached"
      testID="celebration-dialog"
      onClose={onDismiss}
      overlay={<Confetti />}
      actions={<Button label="Keep going" testID="celebration-dismiss" onPress={onDismiss} />}
    >
      <BadgeSummary milestone={milestone} message={milestone.note} />
      <Card accessible tone="successSoft" padding="md" gap="none">
        <Text variant="cardTitle" color="success" align="center">
          {moneyText} saved
        </Text>
        <Text variant="label" color="textMuted" align="center">
          and {drinksText} skipped in that time
        </Text>
      </Card>
    </Dialog>
  );
}

export function Celebration() {
  const { unlock, dismissCelebration } = useCelebration();
  if (!unlock) return null;
  return (
    <CelebrationDialog milestone={findMilestone(unlock.days)} onDismiss={dismissCelebration} />
  );
}
