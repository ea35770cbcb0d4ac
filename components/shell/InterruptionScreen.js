import { SunriseHero } from "../artwork/SunriseHero";
import { MessageCard, Screen } from "../ui";

/** A whole screen for one MessageCard, whose props it takes, and any content `below` it. */
export function InterruptionScreen({ below, ...props }) {
  return (
    <Screen hero={<SunriseHero percent={20} scale={0.8} landscapeHeight={160} />}>
      <MessageCard {...props} />
      {below}
    </Screen>
  );
}
