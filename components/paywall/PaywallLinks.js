import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { spacing } from "../../design";
import { useOpenSubscriptionPage } from "../../hooks/useOpenSubscriptionPage";
import { Button, Row } from "../ui";

export function PaywallLinks({ canRestore, onRestore }) {
  const openSubscriptionPage = useOpenSubscriptionPage();
  return (
    <Row wrap justify="center" style={styles.links}>
      <Button variant="link" label="Restore purchases" disabled={!canRestore} onPress={onRestore} />
      <Button variant="link" label="Manage subscription" onPress={openSubscriptionPage} />
      <Row gap="xxl">
        <Button variant="plain" label="Terms" onPress={() => router.navigate("/terms")} />
        <Button variant="plain" label="Privacy" onPress={() => router.navigate("/privacy")} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: spacing.xxl, marginVertical: -spacing.md },
});
