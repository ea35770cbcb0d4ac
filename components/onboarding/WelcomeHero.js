import { CenteredSunriseHero } from "../artwork/CenteredSunriseHero";
import { Text } from "../ui";

export function WelcomeHero() {
  return (
    <CenteredSunriseHero percent={85} tallScale={1.15} justify="center">
      <Text variant="display" align="center">
        Morrow
      </Text>
    </CenteredSunriseHero>
  );
}
