import { useWindowDimensions } from "react-native";
import { layout, spacing } from "../../design";
import { SunriseHero } from "../artwork/SunriseHero";
import { Column, ShrinkToFit, Text } from "../ui";

export function WelcomeHero() {
  const isShort = useWindowDimensions().height < layout.shortBreakpoint;
  const scale = isShort ? 0.65 : 1.1;
  return (
    <SunriseHero percent={85} sunPosition="center" scale={scale} landscapeHeight={200 * scale}>
      <Column align="center" style={!isShort && { marginTop: spacing.xxl }}>
        <ShrinkToFit>
          <Text variant="display">Morrow</Text>
        </ShrinkToFit>
      </Column>
    </SunriseHero>
  );
}
