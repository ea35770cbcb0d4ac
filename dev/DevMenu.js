import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Button, Chip, Column, Dialog, LiveText, Row, Text } from "../components/ui";
import { PRODUCT_IDS } from "../constants/billing";
import { DAY_MS, HOUR_MS } from "../constants/time";
import { useDataStore } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { useFormatter, useLocalSettings } from "../context/TimeContext";
import { useShowToast } from "../context/ToastContext";
import { formatTimestamp } from "../utils/records";
import { BILLING_MODES } from "./fakeBilling";
import { createSampleData } from "./sampleData";

const SAMPLE_DAY_COUNTS = { "1 week": 7, "10 weeks": 68, "1 year": 400, "10 years": 3650 };
const CLOCK_OFFSETS = {
  "−1 hour": -HOUR_MS,
  "+1 hour": HOUR_MS,
  "+1 day": DAY_MS,
  "+30 days": 30 * DAY_MS,
};

function MenuGroup({ title, children }) {
  return (
    <Column gap="xs">
      <Text variant="eyebrow" color="textMuted">
        {title}
      </Text>
      <Row wrap gap="xs">
        {children}
      </Row>
    </Column>
  );
}

function MenuDialog({ onClose }) {
  const { billing, clock } = useServices();
  const dataStore = useDataStore();
  const showToast = useShowToast();
  const { timeZone } = useLocalSettings();
  const { formatDateTime } = useFormatter();
  const [billingMode, setBillingMode] = useState(billing.getMode());

  function loadSampleData(dayCount) {
    const data = createSampleData({ dayCount, now: clock.getNow(), timeZone });
    dataStore.replaceAll(data).catch((error) => showToast(error.message));
    onClose();
  }

  function selectBillingMode(mode) {
    billing.setMode(mode);
    setBillingMode(mode);
  }

  function grantPremium() {
    const expiresAt = formatTimestamp(clock.getNow() + 30 * DAY_MS);
    billing.setEntitlement({ premium: true, productId: PRODUCT_IDS.monthly, expiresAt });
  }

  return (
    <Dialog label="Dev menu" onClose={onClose} actions={<Button label="Close" onPress={onClose} />}>
      <LiveText variant="dialogTitle" getText={formatDateTime} />
      <MenuGroup title="Move the clock">
        {Object.entries(CLOCK_OFFSETS).map(([label, offsetMs]) => (
          <Chip key={label} label={label} onPress={() => clock.addOffset(offsetMs)} />
        ))}
        <Chip label="Real time" onPress={clock.resetOffset} />
      </MenuGroup>
      <MenuGroup title="Replace all data with a sample">
        {Object.entries(SAMPLE_DAY_COUNTS).map(([label, dayCount]) => (
          <Chip key={label} label={label} onPress={() => loadSampleData(dayCount)} />
        ))}
      </MenuGroup>
      <MenuGroup title="Store response">
        {BILLING_MODES.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            label={mode}
            selected={mode === billingMode}
            onPress={() => selectBillingMode(mode)}
          />
        ))}
      </MenuGroup>
      <MenuGroup title="Store account">
        <Chip label="Grant premium" onPress={grantPremium} />
        <Chip label="Revoke premium" onPress={() => billing.setEntitlement(null)} />
      </MenuGroup>
    </Dialog>
  );
}

/** A handle in the right gutter, where it covers no content. */
export function DevMenu() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={styles.handle} />
      </Pressable>
      {isOpen && (
        <SafeAreaProvider style={StyleSheet.absoluteFill}>
          <MenuDialog onClose={() => setIsOpen(false)} />
        </SafeAreaProvider>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: "absolute", top: "46%", right: 0, paddingVertical: 12, paddingLeft: 12 },
  handle: { width: 3, height: 28, borderRadius: 2, backgroundColor: "rgba(128, 128, 128, 0.3)" },
});
