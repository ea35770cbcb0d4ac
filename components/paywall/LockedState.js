import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { LOCKED_FEATURES } from "../../constants/premiumFeatures";
import { spacing } from "../../design";
import { useWindowClass } from "../../hooks/useWindowClass";
import { Sunrise } from "../artwork/Sunrise";
import { Button, Card, Column, Icon, Row, Text } from "../ui";
import { BenefitList } from "./BenefitList";

const LANDSCAPE_HEIGHT = 180;

/** Stands in for a premium feature. `feature` is a key of LOCKED_FEATURES. */
export function LockedState({ feature, buttonVariant, dismissLabel, onDismiss }) {
  const { title, benefits } = LOCKED_FEATURES[feature];
  const scale = useWindowClass().isShort ? 0.5 : 1;
  return (
    <Card padding="none" gap="none" style={styles.card}>
      <Column gap="xs" style={[styles.banner, { paddingBottom: LANDSCAPE_HEIGHT * scale }]}>
        <Sunrise percent={35} scale={scale} />
        <Row gap="xs">
          <Icon name="sparkles" color="text" size={15} />
          <Text variant="eyebrow">Premium</Text>
        </Row>
        <Text role="heading" variant="figure">
          {title}
        </Text>
      </Column>
      <Column gap="xl" style={styles.body}>
        <BenefitList benefits={benefits} />
        <Column gap="xs">
          <Button
            variant={buttonVariant}
            label="See Premium"
            onPress={() => router.navigate("/paywall")}
          />
          {onDismiss && <Button variant="plain" label={dismissLabel} onPress={onDismiss} />}
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  banner: { padding: spacing.xl },
  body: { padding: spacing.xl },
});
