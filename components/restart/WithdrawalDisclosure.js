import { useState } from "react";
import { spacing } from "../../design";
import { SafetyNotice } from "../support/SafetyNotice";
import { Column, Text, Touchable } from "../ui";

export function WithdrawalDisclosure() {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column gap="xs" style={{ marginTop: -spacing.md, marginBottom: spacing.xs }}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Text variant="label" color="textMuted">
          Been drinking heavily? Stopping suddenly can be dangerous.{" "}
          <Text variant="labelStrong" color="accent">
            Read this first
          </Text>
        </Text>
      </Touchable>
      {isExpanded && <SafetyNotice />}
    </Column>
  );
}
