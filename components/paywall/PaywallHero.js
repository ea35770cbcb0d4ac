import { SunriseHero } from "../artwork/SunriseHero";
import { CircleButton, Row, Text } from "../ui";

export function PaywallHero({ onClose }) {
  return (
    <SunriseHero percent={40} scale={0.75} landscapeHeight={128}>
      <Row gap="md">
        <CircleButton icon="x" label="Close" onPress={onClose} />
        <Text role="heading" variant="figure" grow>
          Morrow Premium
        </Text>
      </Row>
    </SunriseHero>
  );
}
