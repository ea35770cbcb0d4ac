import { spacing } from "../../design";
import { useOpenUrl } from "../../hooks/useOpenUrl";
import { Button, Card, Column, Text } from "../ui";

export function HelplineCard({ helpline, prominent }) {
  const { country, service, phoneNumber, emergencyNumber, hasLimitedHours } = helpline;
  const openUrl = useOpenUrl();

  function callNumber(number) {
    const failureMessage = `The call didn’t start. You can dial ${number} from any phone.`;
    openUrl(`tel:${number.replace(/\D/g, "")}`, failureMessage);
  }

  return (
    <Card style={{ paddingBottom: spacing.xs }}>
      <Column gap="xs">
        <Text variant="eyebrow" color="accent">
          {country}
        </Text>
        <Text role="heading" variant={prominent ? "dialogTitle" : "cardTitle"}>
          {service}
        </Text>
        {hasLimitedHours && (
          <Text variant="label" color="textMuted">
            This line has limited opening hours.
          </Text>
        )}
      </Column>
      <Column gap="xs">
        <Button
          icon="phone"
          variant={prominent ? "primary" : "soft"}
          compact={!prominent}
          label={`Call ${phoneNumber}`}
          onPress={() => callNumber(phoneNumber)}
        />
        <Button
          variant="plain"
          label={`In an emergency, call ${emergencyNumber}`}
          onPress={() => callNumber(emergencyNumber)}
        />
      </Column>
    </Card>
  );
}
