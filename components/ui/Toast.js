import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToastMessage } from "../../context/ToastContext";
import { spacing } from "../../design";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Card } from "./Card";
import { ContentColumn } from "./ContentColumn";
import { FadeIn } from "./FadeIn";
import { Text } from "./Text";

/** Sits at the top of the window, where the keyboard cannot cover it. */
export function Toast() {
  const message = useToastMessage();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  if (!message) return null;

  return (
    <FadeIn style={[styles.toast, { top: insets.top + spacing.sm }]}>
      <ContentColumn>
        <Card tone="text">
          <Text role="alert" variant="bodyStrong" color="background" align="center">
            {message}
          </Text>
        </Card>
      </ContentColumn>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  toast: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});
