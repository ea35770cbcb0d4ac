import { router } from "expo-router";
import { Button, Column, Text, Touchable } from "../ui";

export function HomeActions() {
  return (
    <Column>
      <Button
        label="I want to drink right now"
        icon="lifeBuoy"
        testID="urge-open"
        onPress={() => router.navigate("/urge")}
      />
      <Touchable testID="restart-open" onPress={() => router.navigate("/restart")}>
        <Text variant="label" color="textMuted" align="center">
          Had a drink?{" "}
          <Text variant="labelStrong" color="accent">
            Restart gently
          </Text>
        </Text>
      </Touchable>
    </Column>
  );
}
