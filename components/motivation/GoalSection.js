import { router } from "expo-router";
import { useCollection } from "../../context/DataContext";
import { spacing } from "../../design";
import { Button, Card, Column, FeatureRow, SectionHeading } from "../ui";
import { GoalCard } from "./GoalCard";

export function GoalSection() {
  const [goal] = useCollection("goals");
  const openEditor = () => router.navigate("/goal");

  if (!goal) {
    return (
      <Card>
        <FeatureRow
          icon="gift"
          title="Save towards a reward"
          description="The money you don’t spend on drinks pays for it."
        />
        <Button compact variant="soft" label="Choose a reward" onPress={openEditor} />
      </Card>
    );
  }

  return (
    <Column style={{ marginTop: -spacing.md }}>
      <SectionHeading title="Your reward">
        <Button variant="link" label="Edit" aria-label="Edit reward" onPress={openEditor} />
      </SectionHeading>
      <GoalCard goal={goal} />
    </Column>
  );
}
