import { router } from "expo-router";
import { View } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { spacing } from "../../design";
import { Button, ContentColumn } from "../ui";
import { PromptCard } from "./PromptCard";

export function SupportCard({ onDismiss }) {
  const { colors } = useAppTheme();
  return (
    <View style={{ paddingTop: spacing.md, backgroundColor: colors.skyTop }}>
      <ContentColumn>
        <PromptCard
          icon="heartHandshake"
          title="That’s a strong urge"
          message="You don’t have to face it alone. A local support service is there to talk, too."
          onDismiss={onDismiss}
        >
          <Button
            grow
            compact
            label="Help me through it"
            onPress={() => router.navigate("/urge")}
          />
          <Button
            grow
            compact
            variant="soft"
            label="Get support"
            onPress={() => router.navigate("/support")}
          />
        </PromptCard>
      </ContentColumn>
    </View>
  );
}
